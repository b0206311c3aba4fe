import { FREE_ENTITLEMENT } from '../../design/plan';
import { insertRows } from './statements';

const countUse = (db, column, date) =>
  db.runAsync(
    `INSERT INTO daily_quota (date, ${column}) VALUES (?, 1) ON CONFLICT DO UPDATE SET ${column} = ${column} + 1`,
    [date],
  );

/** The design's exports are blocked as if it had these items on trial, but it can't put them on more panels. */
export const blockItems = (db, { id, updatedAt }, itemIds) =>
  insertRows(
    db,
    'INSERT OR IGNORE INTO trial_unlocks',
    itemIds.map((itemId) => [id, itemId, updatedAt, 0]),
  );

export const planRecords = ({ read, write }) => ({
  load: (date) =>
    read(async (db) => {
      const cached = await db.getFirstAsync('SELECT is_pro AS isPro, plan, expires_at AS expiresAt FROM entitlement');
      const used = await db.getFirstAsync(
        'SELECT free_exports_used AS freeExportsUsed, rewards_used AS rewardsUsed FROM daily_quota WHERE date = ?',
        [date],
      );
      const owed = await db.getFirstAsync('SELECT 1 FROM daily_quota WHERE has_reward_export');
      const trials = await db.getAllAsync(
        'SELECT design_id AS designId, item_id AS itemId, is_usable AS isUsable FROM trial_unlocks',
      );
      return {
        entitlement: cached ? { ...cached, isPro: cached.isPro === 1 } : FREE_ENTITLEMENT,
        quota: { date, freeExportsUsed: 0, rewardsUsed: 0, ...used, hasRewardExport: Boolean(owed) },
        trials: trials.map((trial) => ({ ...trial, isUsable: trial.isUsable === 1 })),
      };
    }),

  countExport: (date) => write((db) => countUse(db, 'free_exports_used', date)),

  /** The reward is `trial`, or else one 4K export, which is owed until it has been delivered. */
  countReward: (date, trial) =>
    write(async (db) => {
      await countUse(db, 'rewards_used', date);
      await (trial
        ? db.runAsync('REPLACE INTO trial_unlocks VALUES (?, ?, ?, 1)', [trial.designId, trial.itemId, trial.grantedAt])
        : db.runAsync('UPDATE daily_quota SET has_reward_export = 1 WHERE date = ?', [date]));
    }),

  spendRewardExport: () => write((db) => db.runAsync('UPDATE daily_quota SET has_reward_export = 0')),

  /** Subscribing ends every trial. */
  saveEntitlement: ({ isPro, plan, expiresAt }, checkedAt) =>
    write(async (db) => {
      await db.runAsync('REPLACE INTO entitlement VALUES (1, ?, ?, ?, ?)', [isPro, plan, expiresAt, checkedAt]);
      await db.runAsync('DELETE FROM trial_unlocks');
    }),
});
