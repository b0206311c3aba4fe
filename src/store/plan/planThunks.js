import { decide, isEntitled } from '../../design/plan';
import { localDate } from '../../utils/dates';
import { planLoaded } from './planSlice';

/** Reads today's quota, the trials and the entitlement against the clock as it is now. */
export const refreshPlan =
  () =>
  async (dispatch, getState, { database }) => {
    const stored = await database.plan.load(localDate());
    const plan = { isPro: isEntitled(stored.entitlement, Date.now()), ...stored };
    if (JSON.stringify(plan) !== JSON.stringify(getState().plan)) dispatch(planLoaded(plan));
    return plan;
  };

/** `decide`, on a plan read this moment. */
export const checkPlan = (request) => async (dispatch) => decide(await dispatch(refreshPlan()), request);

/** Takes the `cost` that `decide` put on an export. */
export const payForExport =
  (cost) =>
  async (dispatch, _getState, { database }) => {
    await (cost === 'reward' ? database.plan.spendRewardExport() : database.plan.countExport(localDate()));
    await dispatch(refreshPlan());
  };
