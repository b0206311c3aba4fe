const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const initSqlJs = require('sql.js');

/** The WebAssembly builds of Skia and SQLite, under the global names that the modules beside this one read. */
exports.loadEngines = async () => {
  const [CanvasKit, SQL] = await Promise.all([initCanvasKit(), initSqlJs()]);
  return { CanvasKit, SQL };
};
