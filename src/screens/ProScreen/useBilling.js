import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useSingleTask } from '../../hooks/useSingleTask';
import { loadPlans, restorePurchase, subscribe, watchConnection } from '../../store/plan/billingThunks';
import { FAILURES } from './constants';

const describe = (error) => FAILURES[error.code] ?? FAILURES.failed;

export function useBilling() {
  const dispatch = useDispatch();
  const { run, running } = useSingleTask();
  const [plans, setPlans] = useState(null);
  const [planId, setPlanId] = useState('annual');
  const [problem, setProblem] = useState(null);

  useEffect(() => {
    const load = () => {
      setProblem(null);
      dispatch(loadPlans()).then(setPlans, (error) => setProblem(describe(error)));
    };
    load();
    return dispatch(watchConnection(load));
  }, [dispatch]);

  const attempt = (name, thunk) =>
    run(async () => {
      setProblem(null);
      try {
        // Nobody buys at a price that they haven't seen.
        if (name === 'subscribe' && !plans) return setPlans(await dispatch(loadPlans()));
        if (!(await dispatch(thunk)).isPro) setProblem('There is no purchase to restore.');
      } catch (error) {
        setProblem(describe(error));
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
