import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import { COMPARED_DESIGNS } from '../../constants/limits';
import { explain } from '../../store/openDesign/toolThunks';

/** The designs to export side by side. `ids` is null unless the user is choosing them. */
export function useChoosing() {
  const dispatch = useDispatch();
  const [ids, setIds] = useState(null);

  function toggle(id) {
    if (ids.includes(id)) setIds(ids.filter((other) => other !== id));
    else if (ids.length < COMPARED_DESIGNS.max) setIds([...ids, id]);
    else dispatch(explain(`One picture holds ${COMPARED_DESIGNS.max} designs`));
  }

  return { ids, toggle, start: () => setIds([]), stop: useCallback(() => setIds(null), []) };
}
