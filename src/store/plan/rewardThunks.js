import { MESSAGES } from '../../constants/messages';
import { withDeadline } from '../../utils/async';
import { localDate, timestamp } from '../../utils/dates';
import { selectDesign } from '../openDesign/designSlice';
import { edit } from '../openDesign/editThunks';
import { checkPlan, refreshPlan } from './planThunks';

const LOAD_TIMEOUT = 10_000;

/** Resolves to the video's closing event. Only the first one counts, and none after a timeout. */
async function playVideo({ ads, connectivity }) {
  const gaveUp = new AbortController();
  let close;
  const closing = new Promise((resolve) => (close = resolve));

  async function load() {
    if (!(await connectivity.isOnline()) || !(await ads.isAvailable())) throw new Error('unavailable');
    await new Promise((started, failed) => {
      const onEvent = (event) => {
        started();
        if (event !== 'loaded') close(event);
      };
      ads.showRewarded(onEvent, gaveUp.signal).catch((error) => {
        failed(error);
        close('failed');
      });
    });
  }

  try {
    await withDeadline(load(), LOAD_TIMEOUT, new Error('slow'));
    return await closing;
  } catch {
    gaveUp.abort();
    return 'failed';
  }
}

/**
 * Plays a rewarded video and resolves to whether it earned a reward, having told the user if not.
 * `trial` is the `{ designId, itemId }` to unlock; without it the reward is one 4K export.
 */
export const earnReward = (trial) => async (dispatch, _getState, services) => {
  if (!(await dispatch(checkPlan({ reward: true }))).allowed) return false;

  const event = await playVideo(services);
  if (event === 'failed') services.notices.info(MESSAGES.noVideo);
  if (event === 'dismissed') services.notices.info('Watch to the end to earn the reward');
  if (event !== 'completed') return false;

  try {
    await services.database.plan.countReward(localDate(), trial && { ...trial, grantedAt: timestamp() });
  } catch {
    services.notices.error(MESSAGES.saveFailed);
    return false;
  }
  await dispatch(refreshPlan());
  return true;
};

/** Earns a trial of a Pro item in the open design, and then makes the edit that was waiting for it. */
export const tryItem = (itemId, change) => async (dispatch, getState) => {
  const designId = selectDesign(getState()).id;
  const isEarned = await dispatch(earnReward({ designId, itemId }));
  if (isEarned && selectDesign(getState())?.id === designId) dispatch(edit(change));
};

export const attachVideoPlayer =
  (player) =>
  (_dispatch, _getState, { ads }) =>
    ads.attachPlayer(player);
