// Every check, quickest first.
import { execSync } from 'node:child_process';
import { ensureChromium } from './chromium.js';

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

ensureChromium();
for (const script of ['lint', 'test:unit', 'build:phones', 'build:web', 'test:browser']) {
  execSync(`npm run ${script}`, { stdio: 'inherit', env });
}
