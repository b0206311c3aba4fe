import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { REWARDS_PER_DAY } from '../../constants/limits';
import { decide } from '../../design/plan';
import { useSingleTask } from '../../hooks/useSingleTask';
import { selectPlan } from '../../store/plan/planSlice';
import { Button } from '../controls/Button';
import { Txt } from '../controls/Txt';

/**
 * A dialog's offer of a video, for a `trial` or else for a 4K export. The dialog stays while the video loads, and
 * closing it gives the video up.
 */
export function VideoOffer({ title, trial, onWatch, onClose }) {
  const { reason } = decide(useSelector(selectPlan), { reward: true, ...trial });
  const { run, running } = useSingleTask();
  const loading = useRef(null);
  useEffect(() => () => loading.current?.abort(), []);

  async function watch() {
    loading.current = new AbortController();
    const { signal } = loading.current;
    const close = () => signal.aborted || onClose();
    if (reason === 'alreadyEarned') close();
    await onWatch({ signal, onStart: close });
    close();
  }

  if (reason === 'rewardCap') {
    return (
      <Txt variant="small" tone="muted" center>
        You’ve had today’s {REWARDS_PER_DAY} video rewards. More tomorrow.
      </Txt>
    );
  }
  const button =
    reason === 'alreadyEarned'
      ? { testID: 'use-reward', icon: 'gift-outline', title: `Use the ${trial ? 'trial' : '4K'} you earned` }
      : { testID: 'watch-video', icon: 'play-circle-outline', title: running ? 'Loading video…' : title };
  return <Button kind="secondary" busy={Boolean(running)} onPress={() => run(watch)} {...button} />;
}
