// Lists the characters that each lettering face can draw. Usage: npm run art:faces
import { readFileSync, writeFileSync } from 'node:fs';
import { Skia } from '@shopify/react-native-skia';

import { FACES } from '../../src/catalog/lettering';

// Letters are set one by one, so marks that combine with another are left out.
const STANDS_ALONE = /[\p{L}\p{N}\p{P}\p{S} ]/u;
const candidates = Array.from({ length: 0x2800 }, (_, code) => String.fromCodePoint(code)).filter((character) =>
  STANDS_ALONE.test(character),
);

function charactersOf({ fontAsset }) {
  const font = Skia.Font(Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(readFileSync(fontAsset))), 10);
  return candidates.filter((character) => font.getGlyphIDs(character)[0] !== 0).join('');
}

const characters = Object.fromEntries(FACES.map((face) => [face.id, charactersOf(face)]));
writeFileSync('src/catalog/baked/faces.json', `${JSON.stringify(characters, null, 1)}\n`);
