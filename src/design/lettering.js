import FACE_CHARACTERS from '../catalog/baked/faces.json';
import { findFace } from '../catalog/lettering';
import { LETTERING_LENGTH } from '../constants/limits';

/** What was typed, with each accent joined to its letter and nothing invisible. It may be empty. */
export const cleanLettering = (typed) =>
  typed
    .replace(/[\p{Cf}\uFE0F]/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');

/** A message that names the characters which the face lacks, or null. */
export function lackedBy(faceId, text) {
  const lacking = [...new Set(text)].filter((character) => !FACE_CHARACTERS[faceId].includes(character));
  return lacking.length > 0
    ? `${findFace(faceId).name} has no ${lacking.map((character) => `“${character}”`).join(' or ')}`
    : null;
}

/** Why the text can't be set, or null. */
export function problemWith({ text, faceId }) {
  const { length } = [...text];
  return length > LETTERING_LENGTH ? `Use up to ${LETTERING_LENGTH} characters, not ${length}` : lackedBy(faceId, text);
}
