// What a design's strokes and dates must be, whether they come from a file or from the database.
import * as v from 'valibot';
import { findTool, PENS } from '../catalog/tools';
import { clamp } from '../utils/numbers';
import { hexSchema } from './panelStyle';

const isFraction = (value) => typeof value === 'number' && value >= 0 && value <= 1;
const isPoint = (point) => Array.isArray(point) && point.length === 2 && isFraction(point[0]) && isFraction(point[1]);

export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));

export const strokeSchema = v.pipe(
  v.object({
    id: idSchema,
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

const FOUR_DIGIT_YEARS = ['0000-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z'].map(Date.parse);

export const dateSchema = v.pipe(
  v.string(),
  // An offset can carry a date out of the four-digit years, and release 1.0 then wrote six digits.
  v.check((text) => v.ISO_TIMESTAMP_REGEX.test(text.replace(/^[+-]\d\d/, ''))),
  v.transform((text) => new Date(clamp(Date.parse(text), ...FOUR_DIGIT_YEARS)).toJSON()),
  v.string(),
);

/** `value` as `schema` reads it, or undefined if it isn't valid. */
export function validOrNothing(schema, value) {
  const { success, output } = v.safeParse(schema, value, { abortEarly: true });
  return success ? output : undefined;
}
