import { useEffect, useState } from 'react';

/** The URI from the memoised `draw(signal)`. The former picture stays until the next is ready, so nothing flickers. */
export function useDrawnPicture(draw) {
  const [uri, setUri] = useState(null);

  useEffect(() => {
    const stale = new AbortController();
    Promise.resolve(draw(stale.signal))
      .then((drawn) => drawn && !stale.signal.aborted && setUri(drawn))
      .catch(console.error);
    return () => stale.abort();
  }, [draw]);

  return uri;
}
