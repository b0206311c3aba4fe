/** Phones have no wheel and no undo keys. */
export function useBrowserControls(_canvasRef, _viewpoint) {}
