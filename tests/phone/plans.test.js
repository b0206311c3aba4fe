import { render, screen } from '@testing-library/react-native';
import { createApp } from '../../App';
import * as services from '../../src/services';
import { delay } from '../../src/utils/async';
import { freshInstall, grantPro, sql } from '../support/app';
import { phone } from '../support/phone/modules';
import { see, tap, tapText } from '../support/screens';

const DAY = 24 * 60 * 60 * 1000;
let app;

function start() {
  const App = createApp();
  render(<App />);
}

async function openExport() {
  start();
  await tap('new-runnerB');
  await tap('open-export');
}

beforeEach(async () => {
  freshInstall();
  app = await services.createServices();
  jest.spyOn(services, 'createServices').mockResolvedValue(app);
});
afterEach(() => jest.restoreAllMocks());

test('a plan that ended three days ago says so, and can be renewed', async () => {
  await grantPro(app, new Date(Date.now() - 3 * DAY).toISOString());
  start();
  await tap('tab-pro');
  await see(/plan ran to .* Pro stays open until/);
  await tap('restore');
  await see('The store has no renewal of your plan.');
  await tap('plan-monthly');
  await tapText('Renew');
  await see('You have Pro');
  expect(screen.queryByText(/no renewal|Renew$/)).toBeNull();
});

test('a subscriber who is offline is asked to connect only to restore, and only for that visit', async () => {
  await grantPro(app);
  app.billing.script.outcome = 'offline';
  start();
  await tap('tab-pro');
  await see('You have Pro');
  expect(screen.queryByText(/^Connect/)).toBeNull();
  await tap('restore');
  await see('Connect to the internet to restore');
  await tap('tab-home');
  await tap('tab-pro');
  await see('You have Pro');
  expect(screen.queryByText(/^Connect/)).toBeNull();
});

test('a slow video shows that it is loading, and never plays once its offer is closed', async () => {
  let arrive;
  app.ads.isAvailable = () => new Promise((resolve) => (arrive = resolve));
  const shown = jest.spyOn(app.ads, 'showRewarded');
  await openExport();
  await tap('export-4k');
  await tap('watch-video');
  await see('Loading video…');
  await tapText('Not now');
  await tap('back');
  arrive(true);
  await delay(0);
  expect(shown).not.toHaveBeenCalled();
});

test('a denied permission costs nothing, and a cancelled share can be sent again after leaving', async () => {
  await openExport();
  await tap('export-1080p');
  phone.permission = { granted: false, canAskAgain: true };
  await tap('export-save');
  await see(/needs your permission/);
  await see('3 of 3 left');
  // To the app, a cancelled share sheet is the same as a finished one.
  await tap('export-share');
  await see('2 of 3 left');
  await tap('back');

  await tap('open-export');
  await tap('export-again');
  phone.permission.granted = true;
  await tap('export-save');
  await see('Picture saved');
  expect([phone.photos, sql('SELECT free_exports_used FROM daily_quota')]).toEqual([[phone.shared[0].bytes], [[1]]]);
});
