import * as v from 'valibot';
import { findTool, PENS } from '../../catalog/tools';
import { KICKS_BYTES } from '../../constants/limits';
import { MESSAGES } from '../../constants/messages';
import { FORMAT_VERSION } from '../design';
import { fitName } from '../names';
import { hexSchema, PANEL_PROPERTIES, STYLE_SCHEMAS } from '../panelStyle';
import { portableStroke, strokeBytes } from '../strokes';
import { ImportError, keepKnown, panelListOf, silhouetteSchema } from './importRules';

export const KICKS_MIME_TYPE = 'application/x-kicks';

const NOT_KICKS = "This isn't a .kicks file";
const TOO_LARGE = `This file is too large: the limit is ${KICKS_BYTES / 1024 / 1024} MB`;

const isFraction = (value) => typeof value === 'number' && value >= 0 && value <= 1;
const isPoint = (point) => Array.isArray(point) && point.length === 2 && isFraction(point[0]) && isFraction(point[1]);

const strokeSchema = v.pipe(
  v.object({
    id: v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/)),
    panelId: v.string(),
    tool: v.picklist(PENS.map(({ id }) => id)),
    colorHex: hexSchema,
    width: v.number(),
    // One check for the list, since a schema for each of 300,000 points is several times slower.
    points: v.custom((points) => Array.isArray(points) && points.length > 0 && points.every(isPoint)),
  }),
  v.forward(
    v.check(({ tool, width }) => width >= findTool(tool).widths.min && width <= findTool(tool).widths.max),
    ['width'],
  ),
);

const designSchema = v.object({
  name: v.pipe(v.string(), v.transform(fitName)),
  silhouetteId: silhouetteSchema,
  panels: panelListOf(v.object(STYLE_SCHEMAS)),
  strokes: v.array(strokeSchema),
  createdAt: v.pipe(
    v.string(),
    v.isoTimestamp(),
    v.transform((text) => new Date(text).toJSON()),
    v.string(),
  ),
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

export function writeKicks({ id, name, silhouetteId, panels, strokes, createdAt, updatedAt, formatVersion }) {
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
  return new TextEncoder().encode(JSON.stringify({ format: 'kicks', version: FORMAT_VERSION, design }));
}

// Everything but the panels and strokes, with the longest name.
const OTHER_BYTES = 512;

/** Whether a design's file would be one that can be read again. */
export const fitsInKicks = (panels, bytesOfStrokes) =>
  OTHER_BYTES + new TextEncoder().encode(JSON.stringify(panels)).length + bytesOfStrokes <= KICKS_BYTES;

export function checkKicksSize(bytes) {
  if (bytes > KICKS_BYTES) throw new ImportError(TOO_LARGE);
}

function parseJson(bytes) {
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

/** Gives `{ fields, notice }`, or throws an ImportError that names the cause. */
export function readKicks(bytes) {
  checkKicksSize(bytes.length);
  const file = parseJson(bytes);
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
