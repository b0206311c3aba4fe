import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useSingleTask } from '../../hooks/useSingleTask';
import { loadPlans, restorePurchase, subscribe, watchConnection } from '../../store/plan/billingThunks';

const codeOf = (error) => error.code ?? 'failed';

/** `isOnSale` is false while a plan is running. */
export function useBilling(isOnSale) {
  const dispatch = useDispatch();
  const { run, running } = useSingleTask();
  const [plans, setPlans] = useState(null);
  const [planId, setPlanId] = useState('annual');
  const [problem, setProblem] = useState(null);

  useFocusEffect(
    useCallback(() => {
      const load = () => {
        setProblem(null);
        if (isOnSale) dispatch(loadPlans()).then(setPlans, (error) => setProblem(codeOf(error)));
      };
      load();
      return dispatch(watchConnection(load));
    }, [dispatch, isOnSale]),
  );

  const attempt = (name, thunk) =>
    run(async () => {
      setProblem(null);
      try {
        // Nobody buys at a price that they haven't seen.
        if (name === 'subscribe' && !plans) return setPlans(await dispatch(loadPlans()));
        if (!(await dispatch(thunk)).isPro) setProblem('nothingToRestore');
      } catch (error) {
        setProblem(codeOf(error));
      }
    }, name);

  return {
    plans,
    planId,
    problem,
    running,
    choosePlan: setPlanId,
    subscribe: () => attempt('subscribe', subscribe(planId)),
    restore: () => attempt('restore', restorePurchase()),
  };
}
