import { createSlice } from '@reduxjs/toolkit';
import { FREE_ENTITLEMENT } from '../../design/plan';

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
export const { planLoaded } = slice.actions;

export const selectPlan = (state) => state.plan;

/** The local date, which turns over at midnight and on return from the background. */
export const selectToday = (state) => state.plan.quota.date;
