import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { completePanels } from '../design/design';
import { decide } from '../design/plan';
import { selectPlan } from '../store/plan/planSlice';

/** The design as the plan lets this view show it: a locked view has only the blank shoe. */
export function useViewedDesign(design, view) {
  const isLocked = !decide(useSelector(selectPlan), { view }).allowed;
  const blank = useMemo(() => completePanels(design.silhouetteId), [design.silhouetteId]);
  return { design: isLocked ? { ...design, panels: blank } : design, isLocked };
}
