import { useEffect } from 'react';

/** Escape stands in for Android's Back. */
export function useBackButton(onBack) {
  useEffect(() => {
    const onKey = ({ key }) => key === 'Escape' && onBack();
    window.addEventListener('keydown', onKey, true);
    return () => window.removeEventListener('keydown', onKey, true);
  }, [onBack]);
}
