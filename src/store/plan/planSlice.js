import { createSlice } from '@reduxjs/toolkit';
import { decide, FREE_ENTITLEMENT, isEntitled } from '../../design/plan';
import { localDate } from '../../utils/dates';

const slice = createSlice({
  name: 'plan',
  initialState: {
    isPro: false,
    entitlement: FREE_ENTITLEMENT,
    quota: { date: null, freeExportsUsed: 0, rewardsUsed: 0, hasRewardExport: false },
    trials: [],
  },
  reducers: { planLoaded: (_state, { payload }) => payload },
});

export const planReducer = slice.reducer;

export const selectPlan = (state) => state.plan;

/** The local date, which turns over at midnight and on return from the background. */
export const selectToday = (state) => state.plan.quota.date;

/** Reads today's quota, the trials and the entitlement against the clock as it is now. */
export const refreshPlan =
  () =>
  async (dispatch, getState, { database }) => {
    const stored = await database.plan.load(localDate());
    const plan = { isPro: isEntitled(stored.entitlement, Date.now()), ...stored };
    if (JSON.stringify(plan) !== JSON.stringify(getState().plan)) dispatch(slice.actions.planLoaded(plan));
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
