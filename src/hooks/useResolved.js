import { useLoaded } from './useLoaded';

/** What the memoised `load` resolves to, or null before it has. A failure goes to the nearest crash boundary. */
export function useResolved(load) {
  const { value, error, isCurrent } = useLoaded(load);
  if (isCurrent && error) throw error;
  return isCurrent ? value : null;
}
