// Installs dependencies, unless those of this lock file are already in place.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const STAMP = 'node_modules/.installed';
const run = (command) => execSync(command, { stdio: 'inherit' });

// `npm pack` leaves the lock file out.
const isLocked = existsSync('package-lock.json');
const wanted = () => createHash('sha256').update(readFileSync('package-lock.json')).digest('hex');

if (!isLocked || !existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== wanted()) {
  run(`npm ${isLocked ? 'ci' : 'install'} --include=dev`);
  writeFileSync(STAMP, wanted());
}
if (!existsSync('public/canvaskit.wasm')) run('npm run postinstall');
