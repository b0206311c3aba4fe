// A backup is a heading and then one .kicks file on each line, so that it is written and read a design at a time.
import { BACKUP_BYTES, KICKS_BYTES } from '../../constants/limits';
import { MESSAGES } from '../../constants/messages';
import { findItem } from '../plan';
import { dateSchema, idSchema, validOrNothing } from '../schemas';
import { ImportError } from './importRules';
import { parseJson, readParsedKicks, writeKicks } from './kicks';

const VERSION = 1;

export const BACKUP_LIMIT = `${BACKUP_BYTES / 1024 ** 3} GB`;

/** How much of a file `readBackupHeading` needs. */
export const HEADING_BYTES = 1024;

/** A design at its limit, and its trials. */
export const ENTRY_BYTES = KICKS_BYTES + 4096;

export const writeBackupHeading = (count) =>
  new TextEncoder().encode(JSON.stringify({ format: 'kicks-backup', version: VERSION, count }));

/** `trials` are the ids of the items that the design has on trial. */
export const writeBackupEntry = (design, trials) => writeKicks(design, trials.length > 0 ? { trials } : {});

/** Gives `{ count }`, which is 0 if unknown, or null when these bytes don't start a backup. */
export function readBackupHeading(bytes) {
  const [heading, next = ''] = new TextDecoder()
    .decode(bytes)
    .trim()
    .split(/\s*[\r\n]\s*/);
  // A heading that is damaged is known by the line after it.
  if (!/"format": ?"kicks-backup"/.test(heading) && !next.startsWith('{"format":"kicks"')) return null;
  const numberFor = (key) => Number(heading.match(`"${key}": ?(\\d+)`)?.[1] ?? 0);
  if (numberFor('version') > VERSION) throw new ImportError(MESSAGES.newerFile);
  return { count: numberFor('count') };
}

export function checkBackupSize(bytes) {
  if (bytes > BACKUP_BYTES) throw new ImportError(`This file is too large: the limit for a backup is ${BACKUP_LIMIT}`);
}

/** As `readKicks`, and also gives the `id`, `updatedAt` and `trials` that the design had. */
export function readBackupEntry(bytes) {
  const entry = parseJson(bytes);
  return {
    ...readParsedKicks(entry),
    id: validOrNothing(idSchema, entry.design.id),
    updatedAt: validOrNothing(dateSchema, entry.design.updatedAt),
    trials: [entry.trials].flat().filter((id) => id && findItem(id)),
  };
}
