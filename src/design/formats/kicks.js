import * as v from 'valibot';
import { KICKS_BYTES } from '../../constants/limits';
import { MESSAGES } from '../../constants/messages';
import { FORMAT_VERSION } from '../design';
import { fitName } from '../names';
import { PANEL_PROPERTIES, STYLE_SCHEMAS } from '../panelStyle';
import { dateSchema, strokeSchema } from '../schemas';
import { portableStroke, strokeBytes } from '../strokes';
import { ImportError, keepKnown, panelListOf, silhouetteSchema } from './importRules';

export const KICKS_MIME_TYPE = 'application/x-kicks';

const NOT_KICKS = "This isn't a .kicks file";
const TOO_LARGE = `This file is too large: the limit is ${KICKS_BYTES / 1024 / 1024} MB`;

const designSchema = v.object({
  name: v.pipe(v.string(), v.transform(fitName)),
  silhouetteId: silhouetteSchema,
  panels: panelListOf(v.object(STYLE_SCHEMAS)),
  strokes: v.array(strokeSchema),
  createdAt: dateSchema,
});

const FIELD_WORDS = {
  silhouetteId: 'shoe',
  createdAt: 'date',
  panelId: 'panel id',
  ...Object.fromEntries(PANEL_PROPERTIES.map(({ key, word }) => [key, word])),
};

function describe({ path = [] }) {
  const [list, index, field] = path.map(({ key }) => key);
  const word = (key) => FIELD_WORDS[key] ?? key;
  if (index === undefined) return `it has no valid ${word(list ?? 'design')}`;
  return `${list === 'strokes' ? 'stroke' : 'panel'} ${index + 1} has ${field ? `no valid ${word(field)}` : 'no data'}`;
}

/** `extras` are keys to write beside the design. */
export function writeKicks({ id, name, silhouetteId, panels, strokes, createdAt, updatedAt, formatVersion }, extras) {
  const design = {
    id,
    name,
    silhouetteId,
    panels,
    strokes: strokes.map(portableStroke),
    createdAt,
    updatedAt,
    formatVersion,
  };
  return new TextEncoder().encode(JSON.stringify({ format: 'kicks', version: FORMAT_VERSION, design, ...extras }));
}

// Everything but the panels and strokes, with the longest name.
const OTHER_BYTES = 512;

/** Whether a design's file would be one that can be read again. */
export const fitsInKicks = (panels, bytesOfStrokes) =>
  OTHER_BYTES + new TextEncoder().encode(JSON.stringify(panels)).length + bytesOfStrokes <= KICKS_BYTES;

export function checkKicksSize(bytes) {
  if (bytes > KICKS_BYTES) throw new ImportError(TOO_LARGE);
}

export function parseJson(bytes) {
  let text;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes).trim();
  } catch {
    throw new ImportError(`${NOT_KICKS}: it isn't saved as UTF-8 text`);
  }
  if (text === '') throw new ImportError('This file is empty');
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError(text.startsWith('{') ? 'This file is damaged or incomplete' : NOT_KICKS);
  }
}

/** Gives `{ fields, notice }` for a file's JSON, or throws an ImportError that names the cause. */
export function readParsedKicks(file) {
  if (file?.format !== 'kicks') throw new ImportError(NOT_KICKS);
  if (
    [file.version, file.design?.formatVersion].some((version) => Number.isFinite(version) && version > FORMAT_VERSION)
  ) {
    throw new ImportError(MESSAGES.newerFile);
  }
  if (file.version !== FORMAT_VERSION) throw new ImportError('This file is damaged: it has no valid version');

  const { success, output, issues } = v.safeParse(designSchema, file.design, { abortEarly: true });
  if (!success) throw new ImportError(`This file is damaged: ${describe(issues[0])}`);
  const { fields, notice } = keepKnown(output);
  // Or the design could never be exported again.
  if (!fitsInKicks(fields.panels, strokeBytes(fields.strokes))) throw new ImportError(TOO_LARGE);
  return { fields: { ...fields, name: output.name, createdAt: output.createdAt }, notice };
}

export function readKicks(bytes) {
  checkKicksSize(bytes.length);
  return readParsedKicks(parseJson(bytes));
}
