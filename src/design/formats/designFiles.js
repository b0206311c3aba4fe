// Reads the files that Import takes. Each is `{ name, size, read(length, start) }`.
import { KICKS_BYTES } from '../../constants/limits';
import { lineReader } from '../../utils/lines';
import { checkBackupSize, ENTRY_BYTES, HEADING_BYTES, readBackupEntry, readBackupHeading } from './backup';
import { causeOf } from './importRules';
import { checkKicksSize, readKicks } from './kicks';

export async function readKicksFile(file) {
  checkKicksSize(file.size);
  return readKicks(await file.read(KICKS_BYTES + 1));
}

/** Resolves to null if the file isn't a backup. */
export async function headingOf(file) {
  checkBackupSize(file.size);
  const heading = readBackupHeading(await file.read(HEADING_BYTES));
  // Some files tell their size only once they are open.
  checkBackupSize(file.size);
  return heading;
}

/** A file as its `count` of designs and `next()`, which resolves to each, or to `{ problem }` for one, and then to null. */
export async function openSource(file) {
  const refusal = (place) => (error) => ({ problem: `${place}: ${causeOf(error)}` });
  const only = (read) => {
    const reads = [() => read().catch(refusal(file.name))];
    return { count: 1, next: () => reads.pop()?.() };
  };
  let heading;
  try {
    heading = await headingOf(file);
  } catch (error) {
    return only(() => Promise.reject(error));
  }
  if (!heading) return only(() => readKicksFile(file));

  const nextLine = lineReader(file, ENTRY_BYTES);
  let place = -1;
  async function next() {
    const line = await nextLine();
    place++;
    try {
      return line && { ...readBackupEntry(line), isRestored: true };
    } catch (error) {
      // The first line is the heading, unless that was lost.
      return place === 0 ? next() : refusal(`Design ${place}`)(error);
    }
  }
  return { count: heading.count, next };
}
