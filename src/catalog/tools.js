const pen = {
  gesture: 'draw',
  options: 'width',
  isForStrokes: true,
  hint: ({ panelName }) => (panelName ? `Drawing on ${panelName} · pinch to zoom` : 'Draw on any panel'),
};

/**
 * The Editor's tools, in the tool bar's order; it opens with the first.
 * - `gesture` names what a finger does on the canvas, and `options` the row above the tool bar.
 * - `isForStrokes` tools work only in the side view. Those with `widths` make strokes, which are stored under their id.
 * - `hint` says what a touch will do next.
 */
export const TOOLS = [
  {
    id: 'fill',
    title: 'Fill',
    icon: 'format-color-fill',
    gesture: 'fill',
    options: 'colors',
    hint({ panelName, isBucketLoaded }) {
      if (panelName) return `${panelName} · tap a colour to fill it`;
      return isBucketLoaded ? 'Tap panels to fill them' : 'Tap a panel, then a colour';
    },
  },
  { id: 'brush', title: 'Brush', icon: 'brush', ...pen, widths: { min: 4, max: 40, initial: 14 } },
  { id: 'pencil', title: 'Pencil', icon: 'pencil', ...pen, widths: { min: 1, max: 3, initial: 2 }, isHardEdged: true },
  {
    id: 'eraser',
    title: 'Eraser',
    icon: 'eraser',
    gesture: 'erase',
    options: 'clear',
    isForStrokes: true,
    hint: () => 'Tap or swipe strokes to erase them',
  },
  {
    id: 'eyedropper',
    title: 'Pick',
    label: 'Eyedropper',
    icon: 'eyedropper',
    gesture: 'pick',
    options: 'colors',
    hint: () => 'Tap the shoe to take a colour',
  },
];

export const PENS = TOOLS.filter(({ widths }) => widths);

export const findTool = (id) => TOOLS.find((tool) => tool.id === id);
