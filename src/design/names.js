import { NAME_LENGTH } from '../constants/limits';

const codePoints = (text) => Array.from(text);

const cut = (text, length) => codePoints(text).slice(0, length).join('').trim();

/** Half a surrogate pair is no character, and can't be stored as UTF-8. */
export const cleanName = (text) => text.replace(/[\p{Cc}\p{Cs}]/gu, ' ').trim();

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

/** Blind to case and accents. */
export const searchKey = (name) =>
  name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Compares as people sort, "2" before "10", with a plain comparison that an index can serve. */
export const sortKey = (name) => searchKey(name).replace(/\d+/g, (digits) => digits.padStart(NAME_LENGTH, '0'));
