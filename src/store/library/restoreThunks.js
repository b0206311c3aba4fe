// Imports many designs at once, from backups and .kicks files, holding one at a time.
import { findSilhouette } from '../../catalog/silhouettes';
import { createDesign, hasSameArtwork } from '../../design/design';
import { openSource } from '../../design/formats/designFiles';
import { refreshPlan } from '../plan/planThunks';
import { libraryChanged } from './draftsSlice';
import { restoreReport } from './restoreReport';
import { runTask } from './taskThunks';

/** Resolves to 'added' or 'present'. Each design in `matched` already stands for an entry, and can't for another. */
async function store(designs, { fields, id, updatedAt, trials = [], isRestored }, matched) {
  const fresh = createDesign({ ...fields, name: fields.name || findSilhouette(fields.silhouetteId).name });
  const design = { ...fresh, id: id ?? fresh.id, updatedAt: updatedAt ?? fresh.updatedAt };
  for (const other of isRestored ? await designs.namesakes(design) : []) {
    if (matched.has(other) || !hasSameArtwork(design, await designs.load(other))) continue;
    matched.add(other);
    return 'present';
  }
  if (await designs.has(design.id)) design.id = fresh.id;
  await designs.save(design, null, trials);
  matched.add(design.id);
  return 'added';
}

/** Resolves to how many designs were added. */
export const restoreFiles =
  (files) =>
  async (dispatch, _getState, { database, inLibraryTurn }) => {
    const tally = { total: 0, done: 0, added: 0, present: 0, problems: [], notices: new Set() };

    async function restore(goOn) {
      const sources = [];
      for (const file of files) sources.push(await openSource(file));
      tally.total = sources.reduce((total, { count }) => total + count, 0);
      for (const { next } of sources) {
        const matched = new Set();
        for (let entry = await next(); entry; entry = await next()) {
          if (!(await goOn(tally.done, tally.total))) return 'cancelled';
          if (entry.problem) tally.problems.push(entry.problem);
          else tally[await inLibraryTurn(() => store(database.designs, entry, matched))]++;
          if (entry.notice) tally.notices.add(entry.notice);
          tally.done++;
        }
      }
      return 'finished';
    }

    await dispatch(
      runTask({ title: 'Importing…', canStop: true }, async (goOn) => {
        const ending = await restore(goOn).catch((error) => (error.problem === 'damaged' ? 'damaged' : 'failed'));
        await dispatch(refreshPlan()).catch(() => {});
        dispatch(libraryChanged());
        return ending === 'damaged' ? { offersRescue: true } : restoreReport(tally, ending);
      }),
    );
    return tally.added;
  };
