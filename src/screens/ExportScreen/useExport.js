import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { FIRST_LOOK, REWARDED_EXPORT } from '../../design/exportKinds';
import { decide } from '../../design/plan';
import { useScreenTask } from '../../hooks/useScreenTask';
import { selectPlan } from '../../store/plan/planSlice';
import { refreshPlan } from '../../store/plan/planThunks';
import { earnReward } from '../../store/plan/rewardThunks';
import { prepareExport } from '../../store/sharing/exportThunks';
import { delay } from '../../utils/async';

// Lets the spinner reach the screen before drawing takes the thread.
const PAINT_PAUSE = 30;

export function useExport(design, firstView) {
  const dispatch = useDispatch();
  const plan = useSelector(selectPlan);
  const { run, running } = useScreenTask();
  const [look, setLook] = useState(
    decide(plan, { view: firstView }).allowed ? { ...FIRST_LOOK, view: firstView } : FIRST_LOOK,
  );
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    dispatch(refreshPlan()).catch(console.error);
  }, [dispatch]);

  async function prepare(kind) {
    await delay(PAINT_PAUSE);
    setOutcome(await dispatch(prepareExport(kind, design, look)));
  }

  function changeLook(change) {
    const { allowed, ...refusal } = decide(plan, { view: change.view });
    if (allowed) setLook({ ...look, ...change });
    else setOutcome({ refusal });
  }

  return {
    ...outcome,
    plan,
    look,
    running,
    changeLook,
    start: (kind) => run(() => prepare(kind), kind),
    watchVideo: (watching) =>
      run(async () => (await dispatch(earnReward(watching))) && prepare(REWARDED_EXPORT.id), REWARDED_EXPORT.id),
    show: (file) => setOutcome({ file }),
    dismiss: () => setOutcome({}),
  };
}
