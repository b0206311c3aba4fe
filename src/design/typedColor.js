// Colours and numbers as people type them on any keyboard, or paste them from other tools.
import { colord } from 'colord';
import { clamp } from '../utils/numbers';
import { withoutInvisibles, withPlainDigits } from '../utils/text';

const plain = (text) =>
  withPlainDigits(withoutInvisibles(text.normalize('NFKC')))
    .replace(/[،、]/g, ',')
    .replace(/٫/g, '.')
    .trim()
    .toLowerCase();

const SEE_THROUGH = { error: 'Paint can’t be see-through: leave out the alpha' };

function readFunction(text) {
  const color = colord(text);
  const isInRange = !text.startsWith('rgb') || text.match(/-?[\d.]+/g)?.every((value) => value >= 0 && value <= 255);
  if (!color.isValid() || !isInRange)
    return { error: 'Write it as rgb(46, 134, 171), from 0 to 255, or hsl(198, 58%, 43%)' };
  return color.alpha() < 1 ? SEE_THROUGH : { hex: color.toHex().toUpperCase() };
}

function readHex(text) {
  // Code puts an alpha first, and CSS last.
  const digits = text.replace(/\s/g, '').replace(/^0xff(?=\w{6}$)|^0x|^#+/, '');
  if (/[^0-9a-f]/.test(digits)) return { error: 'Hex uses only 0–9 and A–F' };
  if (digits.length === 6 || /^#\w{6}ff$/.test(text)) return { hex: `#${digits.slice(0, 6).toUpperCase()}` };
  if (digits.length === 8 && /^(#|0x)/.test(text)) return SEE_THROUGH;
  return { error: `Hex needs 6 digits, not ${digits.length}`, isUnfinished: digits.length < 6 };
}

/** Three pairs of digits are a hex. */
const isSpacedTriple = (text) => /^\d+ \d+ \d+$/.test(text) && !/^\d\d \d\d \d\d$/.test(text);

/** Gives `{ hex }`, or `{ error }` and whether it `isUnfinished`, so that more typing could mend it. */
export function readColorText(typed) {
  const text = plain(typed)
    .replace(/^[\w-]+\s*[:=]|^hex\s/, '')
    .replace(/^[\s"'`“”‘’]+|[\s"'`“”‘’;,.]+$/g, '');
  if (/^(rgb|hsl)/.test(text)) return readFunction(text.replace(/\s+\(/, '('));
  return /^\d+\s*,\s*\d+\s*,\s*\d+$/.test(text) || isSpacedTriple(text) ? readFunction(`rgb(${text})`) : readHex(text);
}

/** Gives the nearest whole `value` from 0 to `max`, if there is a number, and an `error` unless it was in that range. */
export function readNumberText(typed, name, max) {
  const text = plain(typed)
    .replace(/\s*(%|٪|°|deg)?;?$/, '')
    .replace(',', '.')
    .replace('−', '-');
  const error = `${name} is a number from 0 to ${max}`;
  if (!/^[+-]?(\d+\.?\d*|\.\d+)$/.test(text)) return text === '' ? {} : { error };
  const number = Math.round(Number(text));
  return number >= 0 && number <= max ? { value: number } : { value: clamp(number, 0, max), error };
}
