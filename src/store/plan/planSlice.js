import { createSlice } from '@reduxjs/toolkit';
import { FREE_ENTITLEMENT } from '../../design/plan';

const slice = createSlice({
  name: 'plan',
  initialState: {
    isPro: false,
    hasEnded: false,
    entitlement: FREE_ENTITLEMENT,
    isEntitlementStored: true,
    quota: { date: null, freeExportsUsed: 0, rewardsUsed: 0, hasRewardExport: false },
    trials: [],
  },
  reducers: {
    planLoaded: (state, { payload }) => ({ ...state, ...payload }),
    entitlementGranted: (state, { payload: entitlement }) => ({
      ...state,
      isPro: true,
      hasEnded: false,
      entitlement,
      isEntitlementStored: false,
    }),
    entitlementStored: (state) => ({ ...state, isEntitlementStored: true }),
  },
});

export const planReducer = slice.reducer;
export const { planLoaded, entitlementGranted, entitlementStored } = slice.actions;

export const selectPlan = (state) => state.plan;

/** The local date, which turns over at midnight and on return from the background. */
export const selectToday = (state) => state.plan.quota.date;
