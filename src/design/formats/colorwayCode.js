import { base64urlnopad } from '@scure/base';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { deflate, Inflate } from 'pako';
import * as v from 'valibot';
import { CODE_LIMITS } from '../../constants/limits';
import { MESSAGES } from '../../constants/messages';
import { EXTRA_KEYS, STYLE_KEYS, STYLE_SCHEMAS } from '../panelStyle';
import { ImportError, keepKnown, panelListOf, silhouetteSchema } from './importRules';
import { candidatesIn, PREFIX } from './pastedCode';

// Each one costs a digest.
const MOST_CANDIDATES = 300;

// Chats take these for Markdown, and keyboards join them into a dash.
const FRAGILE = /[-_]{2}/;

const ROW_KEYS = STYLE_KEYS.filter((key) => !EXTRA_KEYS.includes(key));

const rowSchema = v.pipe(
  v.tuple(ROW_KEYS.map((key) => STYLE_SCHEMAS[key])),
  v.transform((row) => Object.fromEntries(ROW_KEYS.map((key, index) => [key, row[index]]))),
);
const payloadSchema = v.object({
  s: silhouetteSchema,
  p: panelListOf(rowSchema),
  x: v.nullish(v.record(v.string(), v.pick(v.object(STYLE_SCHEMAS), EXTRA_KEYS)), {}),
});

/** Undefined where there are none, which leaves `x` out of the code. */
function extrasOf(panels) {
  const extras = panels
    .filter((style) => EXTRA_KEYS.some((key) => style[key]))
    .map((style) => [style.panelId, Object.fromEntries(EXTRA_KEYS.map((key) => [key, style[key]]))]);
  return extras.length > 0 ? Object.fromEntries(extras) : undefined;
}

function withExtras(rows, extras) {
  const styles = new Map(rows.map((row) => [row.panelId, row]));
  for (const [panelId, extra] of Object.entries(extras))
    styles.set(panelId, { panelId, ...styles.get(panelId), ...extra });
  return [...styles.values()];
}

const checksumOf = async (payload) => (await digestStringAsync(CryptoDigestAlgorithm.SHA256, payload)).slice(0, 6);

/** The panels may come in any order, so they are turned until nothing in the code is fragile. */
export async function writeCode({ silhouetteId, panels }) {
  const rows = panels.map((style) => ROW_KEYS.map((key) => style[key]));
  let payload;
  for (let turn = 1; turn <= 2 * rows.length; turn++) {
    payload = base64urlnopad.encode(deflate(JSON.stringify({ s: silhouetteId, p: rows, x: extrasOf(panels) })));
    if (!FRAGILE.test(`${payload}-`)) break;
    rows.push(rows.shift());
    if (turn === rows.length) rows.reverse();
  }
  return `${PREFIX}${payload}-${await checksumOf(payload)}`;
}

async function findPayload(text) {
  let tried = 0;
  for (const { payload, checksum } of candidatesIn(text)) {
    if ((await checksumOf(payload)) === checksum) return payload;
    if (++tried === MOST_CANDIDATES) break;
  }
  throw new Error('No code with a right checksum');
}

function inflateWithinLimit(bytes) {
  const inflater = new Inflate();
  const collect = inflater.onData.bind(inflater);
  let size = 0;
  inflater.onData = (chunk) => {
    size += chunk.length;
    if (size > CODE_LIMITS.inflatedBytes) throw new Error('Inflates too far');
    collect(chunk);
  };
  inflater.push(bytes, true);
  if (inflater.err) throw new Error(inflater.msg);
  return new TextDecoder().decode(inflater.result);
}

/** Finds the code in pasted text. Resolves to `{ fields, notice }`, or rejects with an ImportError. */
export async function readCode(text) {
  if (text.length > CODE_LIMITS.pasted) throw new ImportError(`${MESSAGES.invalidCode}: the text is far too long`);
  try {
    const json = inflateWithinLimit(base64urlnopad.decode(await findPayload(text)));
    const { s, p, x } = v.parse(payloadSchema, JSON.parse(json), { abortEarly: true });
    return keepKnown({ silhouetteId: s, panels: withExtras(p, x) });
  } catch (cause) {
    throw new ImportError(MESSAGES.invalidCode, { cause });
  }
}
