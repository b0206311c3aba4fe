import { useCallback, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { dailyInspiration, dailyPanels } from '../design/daily';
import { selectToday } from '../store/plan/planSlice';
import { useResolved } from './useResolved';

export function useDaily() {
  const today = useSelector(selectToday);
  return useResolved(useCallback(() => dailyInspiration(today), [today]));
}

/** Today's shoe, ready to draw and to hand to `startDesign`. */
export const useDailyShoe = (daily, { silhouetteId = daily?.silhouetteId, shuffle = 0 } = {}) =>
  useMemo(
    () => daily && { silhouetteId, panels: dailyPanels(daily, { silhouetteId, shuffle }), baseName: daily.name },
    [daily, silhouetteId, shuffle],
  );
