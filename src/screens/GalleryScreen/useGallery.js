import { useState } from 'react';
import { useDesignList } from '../../hooks/useDesignList';
import { PAGE_SIZE } from './constants';

export function useGallery() {
  const [query, setQuery] = useState({ sort: 'date', search: '', limit: PAGE_SIZE, round: 0 });
  const list = useDesignList(query);
  // With no design left there is no search field to clear.
  if (list.hasAny === false && query.search) setQuery({ ...query, search: '' });
  return {
    ...query,
    ...list,
    /** Each change starts a `round`, whose list is shown from its top. */
    refine: (change) => setQuery((last) => ({ ...last, ...change, limit: PAGE_SIZE, round: last.round + 1 })),
    showMore: () =>
      list.round === query.round &&
      list.designs.length === query.limit &&
      setQuery({ ...query, limit: query.limit * 2 }),
  };
}
