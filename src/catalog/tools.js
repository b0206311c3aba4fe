const pen = {
  gesture: 'draw',
  options: 'width',
  isForStrokes: true,
  mostOutlined: 1,
  hint: (selection) => (selection ? `Drawing on ${selection} · pinch to zoom` : 'Draw on any panel'),
};

/**
 * The Editor's tools, in the tool bar's order; it opens with the first.
 * - `gesture` names what a finger does on the canvas, and `options` the row above the tool bar.
 * - `isForStrokes` tools work only in the side view. Those with `widths` make strokes, which are stored under their id.
 * - `mostOutlined` limits the panels that can be outlined with it.
 * - `hint` says what a touch will do next, given the name of what is outlined.
 */
export const TOOLS = [
  {
    id: 'select',
    title: 'Select',
    icon: 'cursor-default-outline',
    gesture: 'select',
    options: 'groups',
    hint: (selection) =>
      selection ? `${selection} · tap a colour, or hold to add panels` : 'Tap a panel, then a colour',
  },
  {
    id: 'fill',
    title: 'Fill',
    icon: 'format-color-fill',
    gesture: 'fill',
    mostOutlined: 0,
    options: 'groups',
    hint: () => 'Tap panels to fill them',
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
    mostOutlined: 1,
    hint: () => 'Tap or swipe strokes to erase them',
  },
  {
    id: 'eyedropper',
    title: 'Pick',
    label: 'Eyedropper',
    icon: 'eyedropper',
    gesture: 'pick',
    options: 'groups',
    isBesideMix: true,
    hint: () => 'Tap the shoe to take a colour',
  },
];

export const PENS = TOOLS.filter(({ widths }) => widths);

export const findTool = (id) => TOOLS.find((tool) => tool.id === id);
