import { FREE_ENTITLEMENT } from '../../design/plan';

const countUse = (db, column, date) =>
  db.runAsync(
    `INSERT INTO daily_quota (date, ${column}) VALUES (?, 1) ON CONFLICT DO UPDATE SET ${column} = ${column} + 1`,
    [date],
  );

export const planRecords = ({ read, write }) => ({
  load: (date) =>
    read(async (db) => {
      const cached = await db.getFirstAsync('SELECT is_pro AS isPro, plan, expires_at AS expiresAt FROM entitlement');
      const used = await db.getFirstAsync(
        `SELECT free_exports_used AS freeExportsUsed, rewards_used AS rewardsUsed, has_reward_export AS hasRewardExport
         FROM daily_quota WHERE date = ?`,
        [date],
      );
      return {
        entitlement: cached ? { ...cached, isPro: cached.isPro === 1 } : FREE_ENTITLEMENT,
        quota: { date, freeExportsUsed: 0, rewardsUsed: 0, ...used, hasRewardExport: used?.hasRewardExport === 1 },
        trials: await db.getAllAsync('SELECT design_id AS designId, item_id AS itemId FROM trial_unlocks'),
      };
    }),

  countExport: (date) => write((db) => countUse(db, 'free_exports_used', date)),

  /** The reward is `trial`, or else one 4K export, which is owed until it has been delivered. */
  countReward: (date, trial) =>
    write(async (db) => {
      await countUse(db, 'rewards_used', date);
      await (trial
        ? db.runAsync('REPLACE INTO trial_unlocks VALUES (?, ?, ?)', [trial.designId, trial.itemId, trial.grantedAt])
        : db.runAsync('UPDATE daily_quota SET has_reward_export = 1 WHERE date = ?', [date]));
    }),

  spendRewardExport: () => write((db) => db.runAsync('UPDATE daily_quota SET has_reward_export = 0')),

  saveEntitlement: ({ isPro, plan, expiresAt }, checkedAt) =>
    write((db) => db.runAsync('REPLACE INTO entitlement VALUES (1, ?, ?, ?, ?)', [isPro, plan, expiresAt, checkedAt])),
});
