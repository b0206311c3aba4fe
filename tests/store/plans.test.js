import { MESSAGES } from '../../src/constants/messages';
import { createDesign } from '../../src/design/design';
import { setItem } from '../../src/design/edits';
import { lineupOf } from '../../src/design/exportKinds';
import { continueInCopy, duplicateDesign, startDesign } from '../../src/store/library/libraryThunks';
import { saveNow } from '../../src/store/library/saveThunks';
import { loadPlans, restorePurchase, reviewPlan, subscribe, syncEntitlement } from '../../src/store/plan/billingThunks';
import { checkPlan, payForExport, refreshPlan } from '../../src/store/plan/planThunks';
import { replaceItems } from '../../src/store/plan/replaceThunks';
import { earnReward, tryItem } from '../../src/store/plan/rewardThunks';
import { localDate } from '../../src/utils/dates';
import { failWrites, freshInstall, grantPro, launch, mendDisk, sql, whileTimePasses } from '../support/app';

const DAY = 24 * 60 * 60 * 1000;
let app;
const plan = () => app.getState().plan;
const allows = async (request) => (await app.dispatch(checkPlan({ design: app.design(), ...request }))).allowed;
const settle = (thunk, milliseconds = 20_000) =>
  whileTimePasses(
    app.dispatch(thunk).catch((error) => error),
    milliseconds,
  );
const tryCamo = () => settle(tryItem('camo', setItem(['toe'], 'pattern', 'camo')));

async function allowedExports(design = app.design()) {
  const allowed = [];
  for (const exportKind of ['1080p', '4k', 'story', 'pdf', 'kicks'])
    if (await allows({ exportKind, design })) allowed.push(exportKind);
  return allowed;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 12) });
  freshInstall();
  app = await launch();
  app.ads.script.outcome = 'complete';
  await app.dispatch(startDesign({ silhouetteId: 'runnerA' }));
});
afterEach(() => jest.clearAllTimers());

describe('billing', () => {
  test('a purchase grants Pro, is cached, and can be restored', async () => {
    expect(await app.dispatch(loadPlans())).toEqual([
      { id: 'monthly', period: 'month', priceString: '$2.99' },
      { id: 'annual', period: 'year', priceString: '$19.99' },
    ]);
    expect(await settle(restorePurchase())).toMatchObject({ isPro: false });
    await settle(subscribe('monthly'));
    expect((await launch()).getState().plan).toMatchObject({ isPro: true, entitlement: { plan: 'monthly' } });

    sql('DELETE FROM entitlement');
    app = await launch();
    expect(plan().isPro).toBe(false);
    await settle(restorePurchase());
    expect(plan().isPro).toBe(true);
  });

  test.each([
    ['fail', 'failed'],
    ['cancel', 'cancelled'],
    ['timeout', 'timeout'],
    ['offline', 'offline'],
  ])('%s changes nothing', async (outcome, code) => {
    app.billing.script.outcome = outcome;
    expect(await settle(subscribe('annual'), 15_000)).toMatchObject({ code });
    expect(await settle(restorePurchase(), 15_000)).toMatchObject({ code });
    expect([plan().isPro, sql('SELECT * FROM entitlement')]).toEqual([false, []]);
  });

  test('a purchase that answers after the timeout still counts', async () => {
    app.billing.script.delay = 16_000;
    expect(await settle(subscribe('annual'), 15_000)).toMatchObject({ code: 'timeout' });
    expect(plan().isPro).toBe(false);
    await jest.advanceTimersByTimeAsync(1000);
    expect(plan().isPro).toBe(true);
  });

  test('a purchase that can’t be stored counts, and is stored once there is room', async () => {
    failWrites();
    expect(await settle(subscribe('monthly'))).toMatchObject({ isPro: true });
    expect([await allows({ view: 'top' }), sql('SELECT plan FROM entitlement')]).toEqual([true, []]);
    mendDisk();
    await app.dispatch(reviewPlan());
    app = await launch();
    expect([plan().isPro, (await settle(restorePurchase())).isPro]).toEqual([true, true]);
  });

  test.each([
    ['monthly', [2027, 0, 31], '2027-02-28'],
    ['monthly', [2027, 0, 10], '2027-02-10'],
    ['annual', [2028, 1, 29], '2029-02-28'],
  ])('a %s plan bought on %j runs to %s', async (planId, day, last) => {
    jest.setSystemTime(new Date(...day, 12));
    expect(localDate(new Date((await settle(subscribe(planId))).expiresAt))).toBe(last);
  });

  test('the end of a plan is told once, and so is the end of its days of grace', async () => {
    await settle(subscribe('monthly'));
    for (const day of [5, 9, 10, 14, 15]) {
      jest.setSystemTime(new Date(2027, 1, day));
      await app.dispatch(reviewPlan());
    }
    expect(app.told).toEqual([
      expect.stringMatching(/has ended. Renew by .*13/),
      expect.stringMatching(/^Pro has ended/),
    ]);
  });

  test('a plan that the store has renewed is not said to have ended', async () => {
    await settle(subscribe('monthly'));
    jest.setSystemTime(new Date(2027, 1, 9));
    await whileTimePasses(app.billing.purchase('monthly'), 1000);
    await app.dispatch(reviewPlan());
    expect([plan().hasEnded, app.told]).toEqual([false, []]);
  });

  test('Pro lasts exactly 7 days past its expiry', async () => {
    const { expiresAt } = await settle(subscribe('monthly'));
    jest.setSystemTime(Date.parse(expiresAt) + 7 * DAY);
    await app.dispatch(syncEntitlement());
    expect(await allows({ view: 'top' })).toBe(true);
    jest.setSystemTime(Date.now() + 1);
    expect(await allows({ view: 'top' })).toBe(false);
  });
});

describe('rewarded videos', () => {
  test.each([
    ['unavailable', () => (app.ads.script.outcome = 'unavailable'), MESSAGES.noVideo],
    ['failed', () => (app.ads.script.outcome = 'fail'), MESSAGES.noVideo],
    ['slow, and then answering', () => (app.ads.script.loadDelay = 10_001), MESSAGES.noVideo],
    ['offline', () => (app.connectivity.isOnline = async () => false), MESSAGES.noVideo],
    ['throwing', () => (app.ads.showRewarded = () => Promise.reject(new Error())), MESSAGES.noVideo],
    ['dismissed', () => (app.ads.script.outcome = 'dismiss'), 'Watch to the end to earn the reward'],
  ])('a video that is %s grants nothing', async (_how, arrange, message) => {
    arrange();
    await tryCamo();
    expect(app.told).toEqual([message]);
    expect(await app.dispatch(refreshPlan())).toMatchObject({ quota: { rewardsUsed: 0 }, trials: [] });
    expect(app.design().panels[0].patternId).toBeNull();
  });

  test('a long video is not cut off, and completes once however often it says so', async () => {
    app.ads.showRewarded = async (report) => {
      report('loaded');
      setTimeout(() => ['completed', 'completed', 'dismissed'].forEach(report), 30_000);
    };
    expect(await settle(earnReward(), 30_000)).toBe(true);
    expect(plan().quota).toMatchObject({ rewardsUsed: 1, hasRewardExport: true });
  });

  test('a 4K earned at 23:57 is still owed at 00:01, and no video plays for another', async () => {
    jest.setSystemTime(new Date(2027, 0, 6, 23, 57));
    await settle(earnReward());
    jest.setSystemTime(new Date(2027, 0, 7, 0, 1));
    const shown = jest.spyOn(app.ads, 'showRewarded');
    expect([await allows({ exportKind: '4k' }), await settle(earnReward())]).toEqual([true, true]);
    expect([shown.mock.calls.length, plan().quota.rewardsUsed]).toEqual([0, 0]);
    await app.dispatch(payForExport('reward'));
    expect(await allows({ exportKind: '4k' })).toBe(false);
  });

  test('asking twice for a slow video plays one, and spends one reward', async () => {
    app.ads.script.loadDelay = 5000;
    const shown = jest.spyOn(app.ads, 'showRewarded');
    await Promise.all([tryCamo(), tryCamo()]);
    expect([shown.mock.calls.length, plan().quota.rewardsUsed]).toEqual([1, 1]);
  });

  test.each([
    ['while it loads never plays', 100, false],
    ['once it plays still earns', 400, true],
  ])('a video whose offer closes %s', async (_what, after, isEarned) => {
    const [offer, onStart] = [new AbortController(), jest.fn()];
    setTimeout(() => offer.abort(), after);
    expect(await settle(earnReward({ signal: offer.signal, onStart }))).toBe(isEarned);
    expect([onStart.mock.calls.length, plan().quota.rewardsUsed, app.told]).toEqual([+isEarned, +isEarned, []]);
  });

  test('the sixth reward of a day, and any for Pro, asks for no ad', async () => {
    for (let reward = 0; reward < 5; reward++) {
      expect(await settle(earnReward())).toBe(true);
      await app.dispatch(payForExport('reward'));
    }
    const asked = jest.spyOn(app.ads, 'isAvailable');
    expect(await settle(earnReward())).toBe(false);
    jest.setSystemTime(Date.now() + DAY);
    expect(await allows({ reward: true })).toBe(true);
    await grantPro(app);
    expect(await settle(earnReward())).toBe(false);
    expect(asked).not.toHaveBeenCalled();
  });
});

describe('what a free plan allows', () => {
  test('three exports a date, wherever the clock goes', async () => {
    for (let used = 0; used < 3; used++) await app.dispatch(payForExport('freeExport'));
    expect(await allowedExports()).toEqual(['story', 'kicks']);
    jest.setSystemTime(new Date(2027, 0, 7));
    expect(await allowedExports()).toEqual(['1080p', 'story', 'kicks']);
    jest.setSystemTime(new Date(2027, 0, 6, 23, 59));
    expect(await allowedExports()).toEqual(['story', 'kicks']);
  });

  test.each([
    ['1080p', { allowed: true, watermark: true, cost: 'freeExport' }],
    ['4k', { allowed: false, reason: 'needsPro' }],
    ['story', { allowed: true, watermark: true, cost: null }],
    ['pdf', { allowed: false, reason: 'needsPro' }],
    ['kicks', { allowed: true, watermark: false, cost: null }],
    ['8k', { allowed: false, reason: 'unknownKind' }],
  ])('the terms of a %s export', async (exportKind, terms) => {
    expect(await app.dispatch(checkPlan({ exportKind, design: app.design() }))).toEqual(terms);
    await grantPro(app);
    expect(await app.dispatch(checkPlan({ exportKind, design: app.design() }))).toEqual(
      exportKind === '8k' ? terms : { allowed: true, watermark: false, cost: null },
    );
  });

  test('an earned 4K has no watermark, and spends the reward', async () => {
    await settle(earnReward());
    expect(await app.dispatch(checkPlan({ exportKind: '4k', design: app.design() }))).toEqual({
      allowed: true,
      watermark: false,
      cost: 'reward',
    });
  });

  test('only the side view, until Pro, which needs no end date', async () => {
    const views = () => Promise.all(['side', 'top', 'heel'].map((view) => allows({ view })));
    expect(await views()).toEqual([true, false, false]);
    await grantPro(app, null);
    expect(await views()).toEqual([true, true, true]);
  });

  test('a lineup, and another view, follow the same rules', async () => {
    const patent = createDesign({
      silhouetteId: 'highTop',
      name: 'Gloss',
      panels: [{ panelId: 'toe', materialId: 'patent' }],
    });
    const verdictOn = (designs, view) =>
      app.dispatch(checkPlan({ exportKind: '1080p', design: lineupOf(designs), view }));
    expect(await verdictOn([app.design(), app.design()])).toEqual({
      allowed: true,
      watermark: true,
      cost: 'freeExport',
    });
    expect(await verdictOn([app.design(), patent])).toMatchObject({ itemIds: ['patent'], names: ['Gloss'] });
    expect(await verdictOn([app.design(), app.design()], 'heel')).toMatchObject({ reason: 'lockedView' });
  });

  test('a trial that is earned after another design has opened leaves that one alone', async () => {
    const trying = app.dispatch(tryItem('camo', setItem(['toe'], 'pattern', 'camo')));
    await app.dispatch(startDesign({ silhouetteId: 'highTop' }));
    await whileTimePasses(trying, 20_000);
    expect([plan().trials.length, app.design().panels[0].patternId]).toEqual([1, null]);
  });

  test('a trial item works in its design alone, and blocks all but a rewarded 4K', async () => {
    await tryCamo();
    expect(app.design().panels[0].patternId).toBe('camo');
    expect([await allows({ item: 'camo' }), await allows({ item: 'topo' })]).toEqual([true, false]);
    expect(await allowedExports()).toEqual([]);
    await settle(earnReward());
    expect(await allowedExports()).toEqual(['4k']);
  });

  test.each([
    ['saved', () => {}],
    ['made on a full disk', failWrites],
  ])('a copy, and a copy of that, %s, inherit the block but not the unlock', async (_how, arrange) => {
    await tryCamo();
    arrange();
    const copy = await app.dispatch(continueInCopy());
    const second = await app.dispatch(duplicateDesign(copy.id));
    mendDisk();
    await app.dispatch(saveNow());
    for (const design of [copy, second])
      expect([await allows({ item: 'camo', design }), await allowedExports(design)]).toEqual([false, []]);
  });

  test('subscribing ends a trial, so its design can be backed up after a lapse', async () => {
    await tryCamo();
    await settle(subscribe('monthly'));
    jest.setSystemTime(Date.now() + 60 * DAY);
    expect(await allowedExports()).toEqual(['kicks']);
  });

  test('Replace names the items, and on a copy leaves the design as it is', async () => {
    app.restyle('toe', { materialId: 'patent', patternId: 'camo' });
    const { id, panels } = app.design();
    await app.dispatch(replaceItems({ itemIds: ['patent', 'camo'], onCopy: true }));
    expect(app.told.at(-1)).toBe('Replaced Patent and Camo in “Retro jogger copy”');
    expect([await allowedExports(), (await app.database.designs.load(id)).panels]).toEqual([
      ['1080p', 'story', 'kicks'],
      panels,
    ]);
  });

  test('a lapsed subscription keeps its items, and their backup', async () => {
    await grantPro(app, new Date().toISOString());
    app.restyle('toe', { materialId: 'patent' });
    expect(await allowedExports()).toHaveLength(5);
    jest.setSystemTime(Date.now() + 8 * DAY);
    expect(await allowedExports()).toEqual(['kicks']);
    expect(await allows({ item: 'patent' })).toBe(false);
  });
});
