import { useCallback, useState } from 'react';

/** A view's `{ width, height }`, null at first, and the `onLayout` that measures it. */
export function useSize() {
  const [size, setSize] = useState(null);
  const measure = useCallback(
    ({
      nativeEvent: {
        layout: { width, height },
      },
    }) => {
      // A screen that another covers measures zero in a browser.
      if (width > 0 && height > 0)
        setSize((now) => (now?.width === width && now.height === height ? now : { width, height }));
    },
    [],
  );
  return [size, measure];
}
