/** Every view is drawn in this box. Stroke points are fractions of it. */
export const ARTBOARD = { width: 1600, height: 1000 };

/** Stroke widths are pixels of the artboard drawn 800 wide. */
export const UNITS_PER_STROKE_PIXEL = ARTBOARD.width / 800;
