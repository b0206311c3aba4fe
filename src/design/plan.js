import { ENTITLEMENT_GRACE_DAYS, FREE_EXPORTS_PER_DAY, REWARDS_PER_DAY } from '../constants/limits';
import { listed } from '../utils/text';
import { findExportKind } from './exportKinds';
import { ITEM_PROPERTIES } from './panelStyle';

const DAY = 24 * 60 * 60 * 1000;

export const FREE_ENTITLEMENT = { isPro: false, plan: 'none', expiresAt: null };

export const graceEndOf = ({ expiresAt }) => Date.parse(expiresAt) + ENTITLEMENT_GRACE_DAYS * DAY;

/** Through the days of grace, a plan `hasEnded` and still `isPro`. */
export function standingOf(entitlement, now) {
  const hasEnded = entitlement.isPro && entitlement.expiresAt !== null && now > Date.parse(entitlement.expiresAt);
  return { isPro: hasEnded ? now <= graceEndOf(entitlement) : entitlement.isPro, hasEnded };
}

export const findItem = (id) => ITEM_PROPERTIES.map(({ find }) => find(id)).find(Boolean);

export const itemNames = (ids) => listed(ids.map((id) => findItem(id).name));

export const exportsLeft = ({ quota }) => Math.max(0, FREE_EXPORTS_PER_DAY - quota.freeExportsUsed);

const allow = (terms) => ({ allowed: true, ...terms });
const refuse = (reason, terms) => ({ allowed: false, reason, ...terms });

/** One that came with a copy or a backup blocks exports as any does, but it isn't usable. */
const findTrial = ({ trials }, design, itemId) =>
  trials.find((trial) => trial.designId === design.id && trial.itemId === itemId);

export const itemsOnTrial = ({ trials }, { id }) =>
  trials.filter(({ designId }) => designId === id).map(({ itemId }) => itemId);

function proItemsIn({ panels }) {
  const used = new Set(panels.flatMap((style) => ITEM_PROPERTIES.map(({ key }) => style[key])));
  return [...used].filter((id) => findItem(id)?.isPro);
}

function decideFreeExport(plan, { free }, design) {
  if (!free) return refuse('needsPro');
  const { watermark = false, cost = null, block = 'all' } = free;
  if (cost === 'reward') return plan.quota.hasRewardExport ? allow({ watermark, cost }) : refuse('needsPro');

  const itemIds = proItemsIn(design).filter(
    (id) => block === 'all' || (block === 'trials' && findTrial(plan, design, id)),
  );
  const names = design.lineup?.filter((each) => proItemsIn(each).length > 0).map(({ name }) => name);
  if (itemIds.length > 0) return refuse('proItems', { itemIds, names });
  return cost === 'freeExport' && exportsLeft(plan) === 0 ? refuse('exportCap') : allow({ watermark, cost });
}

function decideReward(plan, item, design) {
  if (item ? findTrial(plan, design, item)?.isUsable : plan.quota.hasRewardExport) return refuse('alreadyEarned');
  return plan.quota.rewardsUsed < REWARDS_PER_DAY ? allow() : refuse('rewardCap');
}

/**
 * The one judge of what a plan allows.
 *
 * `plan` is `{ isPro, quota, trials }`. `request` is one of `{ item, design }`, `{ view }`, `{ exportKind, design, view }`
 * and `{ reward: true, item, design }`, which asks for a video: for that trial, or with no item for a 4K export. An
 * allowed export says whether it has a `watermark`, and its `cost`: 'freeExport', 'reward' or null. A refusal has a
 * `reason`.
 */
export function decide(plan, { item, view, reward, exportKind, design }) {
  const kind = findExportKind(exportKind);
  if (exportKind !== undefined && !kind) return refuse('unknownKind');
  if (plan.isPro) return reward ? refuse('noAdsForPro') : allow({ watermark: false, cost: null });
  if (reward) return decideReward(plan, item, design);
  if (view && view !== 'side') return refuse('lockedView');
  if (kind) return decideFreeExport(plan, kind, design);
  const isLocked = findItem(item)?.isPro && !findTrial(plan, design, item)?.isUsable;
  return isLocked ? refuse('needsPro') : allow();
}
