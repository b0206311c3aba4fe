import { useEffect } from 'react';

/** Chromium takes a flick for a fling, even where nothing scrolls, and swallows the next tap as the one that stops it. */
export function useWithoutFling(ref, isDragging) {
  useEffect(() => {
    const element = ref.current;
    const claim = (event) => event.cancelable && (isDragging?.() ?? true) && event.preventDefault();
    element.addEventListener('touchmove', claim, { passive: false });
    return () => element.removeEventListener('touchmove', claim);
  }, [ref, isDragging]);
}
