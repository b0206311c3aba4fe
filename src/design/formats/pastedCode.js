// Where a code may be in pasted text, and what it was before a chat, a mail or a keyboard changed it.
import { CODE_LIMITS } from '../../constants/limits';

export const PREFIX = 'CW1-';

// White space, invisible characters, the marks before a quoted line, and Markdown's escapes.
const NOISE = /^[ >]+|[\s\p{Cf}]|\\(?=[-_])/gmu;

// What an en dash and an em dash were, by the habits of different keyboards and word processors.
const DASH_HABITS = [
  ['--', '--'],
  ['-', '--'],
  ['--', '---'],
];

const asUnderscores = (_match, stars, inside) => '_'.repeat(stars.length) + inside + '_'.repeat(stars.length);

function readingsOf(text) {
  const plain = text
    .replace(NOISE, '')
    .replace(/[‐‑‒−﹣－]/g, '-')
    .replace(/＿/g, '_')
    .replace(/(\*{1,2})([\w–—-]+)\1/g, asUnderscores);
  return [...new Set(DASH_HABITS.map(([en, em]) => plain.replace(/–/g, en).replace(/[—―]/g, em)))];
}

/** With spaces gone, the words after a code run into it, so only the checksum can tell where it ends. */
function* codesIn(text) {
  for (let start = text.indexOf(PREFIX); start >= 0; start = text.indexOf(PREFIX, start + 1)) {
    const [run] = text.slice(start + PREFIX.length, start + CODE_LIMITS.code).match(/^[\w-]*/);
    for (const { 1: checksum, index } of run.matchAll(/-([0-9a-f]{6})/g))
      yield { payload: run.slice(0, index), checksum };
  }
}

/** Markdown takes "-_" and a later "_-" for italics, and drops both underscores. */
function* withItalicsUndone({ payload, checksum }) {
  const dashes = [...`${payload}-`.matchAll(/-/g)].map(({ index }) => index);
  for (const [place, from] of dashes.entries()) {
    for (const to of dashes.slice(place + 1)) {
      yield {
        payload: [payload.slice(0, from + 1), payload.slice(from + 1, to), payload.slice(to)].join('_'),
        checksum,
      };
    }
  }
}

/** Yields each `{ payload, checksum }` that the text may hold, likeliest first. */
export function* candidatesIn(text) {
  const readings = readingsOf(text);
  for (const reading of readings) yield* codesIn(reading);
  for (const reading of readings) for (const code of codesIn(reading)) yield* withItalicsUndone(code);
}
