export const BENEFITS = [
  'Every material and pattern',
  'Top and Heel views',
  'Unlimited 1080p and 4K, with no watermark',
  'PDF spec sheets',
  'No ads',
];

export const PLAN_TITLES = { month: 'Monthly', year: 'Annual' };
