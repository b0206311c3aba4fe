import { readFileSync } from 'node:fs';
import { act, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { createApp } from '../../App';
import { delay } from '../../src/utils/async';
import * as color from '../../src/utils/color';
import { freshInstall, sql } from '../support/app';
import { storage } from '../support/phone/fileSystem';
import { see, tap, tapText } from '../support/screens';

const FILE = 'content://mail/1';
let App;
let listeners;
const open = (url) => listeners.forEach((listener) => listener({ url }));
const launchedWith = (url) => jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);

async function designCount() {
  await see('Saved');
  await act(() => delay(50));
  return sql('SELECT count(*) FROM designs')[0][0];
}

beforeEach(() => {
  freshInstall();
  storage.files.set(FILE, readFileSync('tests/fixtures/kicks/clean.kicks'));
  listeners = new Set();
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  launchedWith(FILE);
  App = createApp();
  render(<App />);
});
afterEach(() => jest.restoreAllMocks());

test('a file makes one design each time that it is opened, cold or running', async () => {
  expect(await designCount()).toBe(1);
  await act(async () => [FILE, 'exp://project'].forEach(open));
  expect(await designCount()).toBe(2);
});

test('a file that brings back a closed window is imported once', async () => {
  await designCount();
  screen.unmount();
  open(FILE);
  render(<App />);
  expect(await designCount()).toBe(2);
});

test('a new window reports a new launch on Android, and the old one on iOS', async () => {
  await designCount();
  screen.unmount();
  render(<App />);
  expect(await designCount()).toBe(Platform.select({ android: 2, ios: 1 }));
});

test('recovering from a crash imports nothing again', async () => {
  await designCount();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const crash = jest.spyOn(color, 'inkOn').mockImplementation(() => {
    throw new Error('crash');
  });
  await tap('open-mixer');
  await see('Something went wrong');
  crash.mockRestore();
  await tapText('Try again');
  await tap('recent-item');
  expect(await designCount()).toBe(1);
});
