import { MESSAGES } from '../../constants/messages';

export const BENEFITS = [
  'Every material and pattern',
  'Top and Heel views',
  'Unlimited 1080p and 4K, with no watermark',
  'PDF spec sheets',
  'No ads',
];

export const PLAN_TITLES = { month: 'Monthly', year: 'Annual' };

export const FAILURES = {
  offline: MESSAGES.purchaseOffline,
  cancelled: 'Purchase cancelled. Nothing has changed.',
  failed: 'The store couldn’t complete that. Try again.',
  timeout: 'The store didn’t answer in time. Try again.',
};
