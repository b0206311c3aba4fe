import { BillingError } from '../../design/billingError';
import { graceEndOf } from '../../design/plan';
import { withDeadline } from '../../utils/async';
import { formatDay, timestamp } from '../../utils/dates';
import { entitlementGranted, entitlementStored, selectPlan } from './planSlice';
import { refreshPlan } from './planThunks';

const BILLING_TIMEOUT = 15_000;
const TOLD_KEY = 'toldOfPlanEnding';

const inTime = (promise) => withDeadline(promise, BILLING_TIMEOUT, new BillingError('timeout'));

// Only Pro is cached: a lapsed subscription runs out by its own date, after the days of grace.
const adopt =
  (answer) =>
  async (dispatch, _getState, { database }) => {
    const entitlement = await answer;
    if (!entitlement.isPro) return entitlement;
    dispatch(entitlementGranted(entitlement));
    try {
      await database.plan.saveEntitlement(entitlement, timestamp());
      dispatch(entitlementStored());
      await dispatch(refreshPlan());
    } catch {
      // It has been paid for, so it holds in memory until `reviewPlan` can store it.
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

const stageOf = ({ hasEnded, isPro, entitlement }) =>
  hasEnded && `${entitlement.expiresAt} ${isPro ? 'grace' : 'over'}`;

/** Brings the plan up to the clock. It says once that a plan has ended, and once that its days of grace have. */
export const reviewPlan =
  () =>
  async (dispatch, getState, { database, notices }) => {
    const before = await dispatch(refreshPlan());
    const isNews = before.hasEnded && stageOf(before) !== (await database.settings.get(TOLD_KEY));
    if (isNews || !before.isEntitlementStored) await dispatch(syncEntitlement());
    const plan = selectPlan(getState());
    if (!isNews || !plan.hasEnded) return;
    await database.settings.set(TOLD_KEY, stageOf(plan));
    notices.info(
      plan.isPro
        ? `Your plan has ended. Renew by ${formatDay(graceEndOf(plan.entitlement))} to keep Pro.`
        : 'Pro has ended. Your designs are all kept, and you can renew in the Pro tab.',
    );
  };

export const watchConnection =
  (listener) =>
  (_dispatch, _getState, { connectivity }) =>
    connectivity.subscribe(listener);
