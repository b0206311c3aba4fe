// Runs a script that imports the app's modules under Node, on real Skia and real SQLite.
// Usage: node scripts/run.mjs <script.js> [arguments]
import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const root = fileURLToPath(new URL('..', import.meta.url));
const headless = (name) => path.join(root, 'scripts/headless', name);
const [script, ...args] = process.argv.slice(2);
const outfile = path.join(root, `build/run-${process.pid}.cjs`);

const standIns = {
  name: 'stand-ins',
  setup({ onLoad, onResolve }) {
    onLoad({ filter: /\.(png|webp|jpg|ttf)$/ }, (file) => ({
      contents: `module.exports = ${JSON.stringify(file.path)}`,
    }));
    onResolve({ filter: /^@shopify\/react-native-skia$/ }, () => ({ path: headless('skia.js') }));
    onResolve({ filter: /\/cpu$/ }, () => ({
      path: path.join(root, 'src/rendering/surfaces/cpu.web.js'),
    }));
    onResolve({ filter: /^expo-crypto$/ }, () => ({ path: headless('crypto.js') }));
    onResolve({ filter: /^\.\/ExpoSQLite$/ }, () => ({ path: headless('sqlite.js') }));
    onResolve({ filter: /^expo-sqlite$/ }, () => ({
      path: path.join(root, 'node_modules/expo-sqlite/build/SQLiteDatabase.js'),
    }));
    onResolve({ filter: /^(react-native|expo|expo-file-system|\.\/SQLiteDevToolsClient)$/ }, () => ({
      path: headless('platform.js'),
    }));
  },
};

await build({
  stdin: {
    resolveDir: root,
    contents: `require('./scripts/headless/engines').loadEngines().then((engines) => {
      Object.assign(globalThis, engines);
      require(${JSON.stringify(path.resolve(script))});
    });`,
  },
  outfile,
  bundle: true,
  platform: 'node',
  sourcemap: 'inline',
  external: ['canvaskit-wasm', 'sql.js', '@playwright/test', 'prettier'],
  define: { __DEV__: 'false' },
  plugins: [standIns],
  logLevel: 'error',
});

const { status } = spawnSync(process.execPath, ['--enable-source-maps', '--expose-gc', outfile, ...args], {
  stdio: 'inherit',
});
rmSync(outfile);
process.exit(status ?? 1);
