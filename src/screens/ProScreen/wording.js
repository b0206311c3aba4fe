import { MESSAGES } from '../../constants/messages';
import { graceEndOf } from '../../design/plan';
import { formatDay } from '../../utils/dates';

export function describePlan({ isPro, hasEnded, entitlement }) {
  const { plan, expiresAt } = entitlement;
  if (hasEnded) {
    const next = isPro ? `Pro stays open until ${formatDay(graceEndOf(entitlement))}.` : 'Your designs are all kept.';
    return { title: 'Your plan has ended', detail: `Your ${plan} plan ran to ${formatDay(expiresAt)}. ${next}` };
  }
  if (!isPro) return { title: 'Get the whole workshop' };
  return { title: 'You have Pro', detail: expiresAt && `Your ${plan} plan runs to ${formatDay(expiresAt)}.` };
}

export function describeProblem(code, { isPro, hasEnded }) {
  const known = {
    offline: isPro && !hasEnded ? 'Connect to the internet to restore' : MESSAGES.purchaseOffline,
    cancelled: 'Purchase cancelled. Nothing has changed.',
    timeout: 'The store didn’t answer in time. Try again.',
    nothingToRestore: hasEnded ? 'The store has no renewal of your plan.' : 'There is no purchase to restore.',
  };
  return code && (known[code] ?? 'The store couldn’t complete that. Try again.');
}
