import { base64urlnopad } from '@scure/base';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { deflate, Inflate } from 'pako';
import * as v from 'valibot';
import { CODE_LIMITS } from '../../constants/limits';
import { MESSAGES } from '../../constants/messages';
import { STYLE_KEYS, STYLE_SCHEMAS } from '../panelStyle';
import { ImportError, keepKnown, panelListOf, silhouetteSchema } from './importRules';

const PREFIX = 'CW1-';
// A real paste has one or two places where a code could end. Each one costs a digest.
const MOST_CANDIDATES = 32;

// White space, invisible characters, and the marks that mail puts before a quoted line.
const NOISE = /^[ >]+|[\s\p{Cf}]/gmu;

const rowSchema = v.pipe(
  v.tuple(Object.values(STYLE_SCHEMAS)),
  v.transform((row) => Object.fromEntries(STYLE_KEYS.map((name, index) => [name, row[index]]))),
);
const payloadSchema = v.object({ s: silhouetteSchema, p: panelListOf(rowSchema) });

const checksumOf = async (payload) => (await digestStringAsync(CryptoDigestAlgorithm.SHA256, payload)).slice(0, 6);

export async function writeCode({ silhouetteId, panels }) {
  const rows = panels.map((style) => STYLE_KEYS.map((name) => style[name]));
  const payload = base64urlnopad.encode(deflate(JSON.stringify({ s: silhouetteId, p: rows })));
  return `${PREFIX}${payload}-${await checksumOf(payload)}`;
}

/** With spaces gone, the words after a code run into it, so only the checksum can tell where it ends. */
function* candidatesIn(text) {
  for (let start = text.indexOf(PREFIX); start >= 0; start = text.indexOf(PREFIX, start + 1)) {
    const [run] = text.slice(start + PREFIX.length, start + CODE_LIMITS.code).match(/^[\w-]*/);
    for (const { 1: checksum, index } of run.matchAll(/-([0-9a-f]{6})/g))
      yield { payload: run.slice(0, index), checksum };
  }
}

async function findPayload(text) {
  let tried = 0;
  for (const { payload, checksum } of candidatesIn(text.replace(NOISE, ''))) {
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
    const { s, p } = v.parse(payloadSchema, JSON.parse(json), { abortEarly: true });
    return keepKnown({ silhouetteId: s, panels: p });
  } catch (cause) {
    throw new ImportError(MESSAGES.invalidCode, { cause });
  }
}
