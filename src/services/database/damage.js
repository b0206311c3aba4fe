// The last two are a migration's, when the version in the header is wrong.
const SIGNS = /not a database|malformed|unsupported file format|no such (table|column)|already exists|duplicate column/;

export const tellsOfDamage = (error) => SIGNS.test(error.message);

/** Checks one table with its indexes, or else the whole file. */
export const isSound = (db, table = 1) =>
  db.getFirstAsync(`PRAGMA quick_check(${table})`).then(
    ({ quick_check: verdict }) => verdict === 'ok',
    () => false,
  );

/** In a browser, the library reports every failed step as one of finalizing, so only a check can tell. */
export const isCausedByDamage = async (db, error) =>
  tellsOfDamage(error) || (/finalizing/.test(error.message) && !(await isSound(db)));
