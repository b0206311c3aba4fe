import { useState } from 'react';
import { useDesignList } from '../../hooks/useDesignList';
import { PAGE_SIZE } from './constants';

export function useGallery() {
  const [query, setQuery] = useState({ sort: 'date', search: '', limit: PAGE_SIZE });
  const { designs, hasFailed, isFiltered } = useDesignList(query);
  return {
    ...query,
    designs,
    hasFailed,
    isFiltered,
    refine: (change) => setQuery({ ...query, ...change, limit: PAGE_SIZE }),
    showMore: () => designs?.length === query.limit && setQuery({ ...query, limit: query.limit * 2 }),
  };
}
