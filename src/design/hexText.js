/**
 * Reads a colour as people type or paste it. Gives `{ hex }`, or `{ error }` and whether more typing could mend it.
 */
export function readHexText(text) {
  const digits = text.replace(/[\s\p{Cf}]/gu, '').replace(/^#+/, '');
  if (/[^0-9a-f]/i.test(digits)) return { error: 'Hex uses only 0–9 and A–F' };
  if (digits.length !== 6)
    return { error: `Hex needs 6 digits, not ${digits.length}`, isUnfinished: digits.length < 6 };
  return { hex: `#${digits.toUpperCase()}` };
}
