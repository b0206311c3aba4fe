import { MESSAGES } from '../../constants/messages';
import { localDate, timestamp } from '../../utils/dates';
import { selectDesign } from '../openDesign/designSlice';
import { edit } from '../openDesign/editThunks';
import { checkPlan, refreshPlan } from './planThunks';
import { playVideo } from './playVideo';

/**
 * Resolves to whether the user has the reward, having played a video if need be, and told them if not. The reward is a
 * trial of `item` in `design`, or else one 4K export. `watching` is for `playVideo`.
 */
export const earnReward =
  ({ item, design, ...watching } = {}) =>
  (dispatch, _getState, services) =>
    services.inVideoTurn(async () => {
      const { allowed, reason } = await dispatch(checkPlan({ reward: true, item, design }));
      if (!allowed) return reason === 'alreadyEarned';

      const event = await playVideo(services, watching);
      if (event === 'failed') services.notices.info(MESSAGES.noVideo);
      if (event === 'dismissed') services.notices.info('Watch to the end to earn the reward');
      if (event !== 'completed') return false;

      const trial = item && { designId: design.id, itemId: item, grantedAt: timestamp() };
      try {
        await services.database.plan.countReward(localDate(), trial);
      } catch {
        services.notices.error(MESSAGES.saveFailed);
        return false;
      }
      await dispatch(refreshPlan());
      return true;
    });

/** Earns a trial of a Pro item in the open design, and then makes the edit that was waiting for it. */
export const tryItem = (item, change, watching) => async (dispatch, getState) => {
  const design = selectDesign(getState());
  const isEarned = await dispatch(earnReward({ item, design, ...watching }));
  if (isEarned && selectDesign(getState())?.id === design.id) dispatch(edit(change));
};

export const attachVideoPlayer =
  (player) =>
  (_dispatch, _getState, { ads }) =>
    ads.attachPlayer(player);
