import { deburr } from 'es-toolkit/string';
import { NAME_LENGTH } from '../constants/limits';
import { withoutInvisibles, withPlainDigits } from '../utils/text';

const codePoints = (text) => Array.from(text);

const cut = (text, length) => codePoints(text).slice(0, length).join('').trim();

/** Empty if nothing of it would show. */
export function cleanName(text) {
  // Half a surrogate pair is no character, and can't be stored as UTF-8.
  const name = text.replace(/[\p{Cc}\p{Cs}]/gu, ' ').trim();
  return withoutInvisibles(name).trim() && name;
}

export const isValidName = (name) => name !== '' && codePoints(name).length <= NAME_LENGTH;

/** A name from outside the app, made to fit. It may be empty. */
export const fitName = (text) => cut(cleanName(text), NAME_LENGTH);

/** The first of "base", "base 2", "base 3"… that isn't in the set `taken`. */
export function distinctName(base, taken, ending = '') {
  for (let number = 1; ; number++) {
    const suffix = number === 1 ? ending : `${ending} ${number}`;
    const name = cut(base, NAME_LENGTH - suffix.length) + suffix;
    if (!taken.has(name)) return name;
  }
}

export const copyName = (name, taken) => distinctName(name.replace(/ copy( \d+)?$/, ''), taken, ' copy');

// Accents, and the vowel points of Hebrew and Arabic.
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f\u0670\u0640]/g;
const QUOTES = /[\p{Quotation_Mark}`´ʼʻ′]/gu;
const KATAKANA = /[ァ-ヶ]/g;

const asHiragana = (letter) => String.fromCharCode(letter.charCodeAt(0) - 0x60);

/** Blind to all that differs between two ways of typing a name. It is stored, so a change needs a migration. */
export const searchKey = (name) =>
  withPlainDigits(withoutInvisibles(name).replace(QUOTES, '').normalize('NFKD'))
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(/[ß-ſ]/g, deburr)
    .replace(/ς/g, 'σ')
    .replace(/ی/g, 'ي')
    .replace(/ک/g, 'ك')
    .replace(KATAKANA, asHiragana)
    .replace(/[\s\p{Pd}]+/gu, ' ')
    .trim();

/** Compares as people sort, "2" before "10", with a plain comparison that an index can serve. */
export const sortKey = (name) => searchKey(name).replace(/\d+/g, (digits) => digits.padStart(NAME_LENGTH, '0'));
