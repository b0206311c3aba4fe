import { isEqual } from 'es-toolkit';
import { decide, standingOf } from '../../design/plan';
import { localDate } from '../../utils/dates';
import { planLoaded } from './planSlice';

/** Reads today's quota, the trials and the entitlement against the clock as it is now. */
export const refreshPlan =
  () =>
  async (dispatch, getState, { database }) => {
    const stored = await database.plan.load(localDate());
    const known = getState().plan;
    const { entitlement } = known.isEntitlementStored ? stored : known;
    const plan = { ...known, ...stored, entitlement, ...standingOf(entitlement, Date.now()) };
    if (!isEqual(plan, known)) dispatch(planLoaded(plan));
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
