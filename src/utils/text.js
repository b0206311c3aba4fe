const isDigit = (code) => /\p{Nd}/u.test(String.fromCodePoint(code));

/** Every script's digits stand in order, in runs of ten. */
function valueOfDigit(digit) {
  let zero = digit.codePointAt(0);
  while (isDigit(zero - 1)) zero--;
  return (digit.codePointAt(0) - zero) % 10;
}

export const withPlainDigits = (text) => text.replace(/\p{Nd}/gu, valueOfDigit);

// The blank of Braille is drawn as nothing too.
export const withoutInvisibles = (text) => text.replace(/[\p{Default_Ignorable_Code_Point}\u2800]/gu, '');

export const counted = (count, noun) => `${count.toLocaleString()} ${noun}${count === 1 ? '' : 's'}`;

export const listed = (names) => [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');

export function parseOrNothing(json) {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}
