import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { REWARDED_EXPORT } from '../../design/exportKinds';
import { useSingleTask } from '../../hooks/useSingleTask';
import { selectDesign } from '../../store/openDesign/designSlice';
import { refreshPlan } from '../../store/plan/planThunks';
import { earnReward } from '../../store/plan/rewardThunks';
import { deliverExport, prepareExport } from '../../store/sharing/exportThunks';
import { delay } from '../../utils/async';

// Lets the spinner reach the screen before drawing takes the thread.
const PAINT_PAUSE = 30;

export function useExport() {
  const dispatch = useDispatch();
  const design = useSelector(selectDesign);
  const { run, running } = useSingleTask();
  const [backdrop, setBackdrop] = useState('light');
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    dispatch(refreshPlan()).catch(console.error);
  }, [dispatch]);

  async function prepare(kind) {
    await delay(PAINT_PAUSE);
    setOutcome({ kind, ...(await dispatch(prepareExport(kind, design, backdrop))) });
  }

  async function deliver(destination) {
    const status = await dispatch(deliverExport(outcome.file, destination));
    setOutcome((now) => (now === outcome ? { ...now, status } : now));
  }

  return {
    design,
    backdrop,
    outcome,
    running,
    setBackdrop,
    start: (kind) => run(() => prepare(kind), kind),
    deliver: (destination) => run(() => deliver(destination), destination),
    watchVideo: () =>
      run(async () => (await dispatch(earnReward())) && prepare(REWARDED_EXPORT.id), REWARDED_EXPORT.id),
    dismiss: () => setOutcome({}),
  };
}
