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
export const useDailyShoe = (daily, shuffle = 0) =>
  useMemo(
    () => daily && { silhouetteId: daily.silhouetteId, panels: dailyPanels(daily, { shuffle }), baseName: daily.name },
    [daily, shuffle],
  );
