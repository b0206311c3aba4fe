/** Only a browser turns a flick into a fling. */
export function useWithoutFling(_ref, _isDragging) {}
