import { BillingError } from '../../design/billingError';
import { withDeadline } from '../../utils/async';
import { timestamp } from '../../utils/dates';
import { refreshPlan } from './planThunks';

const BILLING_TIMEOUT = 15_000;

const inTime = (promise) => withDeadline(promise, BILLING_TIMEOUT, new BillingError('timeout'));

// Only Pro is cached: a lapsed subscription runs out by its own date, after the days of grace.
const adopt =
  (answer) =>
  async (dispatch, _getState, { database }) => {
    const entitlement = await answer;
    if (entitlement.isPro) {
      await database.plan.saveEntitlement(entitlement, timestamp());
      await dispatch(refreshPlan());
    }
    return entitlement;
  };

export const loadPlans =
  () =>
  (_dispatch, _getState, { billing }) =>
    inTime(billing.getPlans());

/** A purchase that goes through after the timeout has been paid for, so it still counts. */
export const subscribe =
  (planId) =>
  (dispatch, _getState, { billing }) =>
    inTime(dispatch(adopt(billing.purchase(planId))));

export const restorePurchase =
  () =>
  (dispatch, _getState, { billing }) =>
    inTime(dispatch(adopt(billing.restore())));

/** Picks up a renewal. If the store can't be reached, the cached entitlement stands. */
export const syncEntitlement =
  () =>
  (dispatch, _getState, { billing }) =>
    dispatch(adopt(billing.getEntitlement())).catch(() => {});

export const watchConnection =
  (listener) =>
  (_dispatch, _getState, { connectivity }) =>
    connectivity.subscribe(listener);
