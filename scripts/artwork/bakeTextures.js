// Draws the material tiles and the pattern repeats. Usage: npm run art:textures [-- <tile id or "patterns">…]
import { writeFileSync } from 'node:fs';

import { bakePatterns } from './patterns';
import { bakeTile, TILE_RECIPES } from './tiles';

const asked = process.argv.slice(2);
const isWanted = (name) => asked.length === 0 || asked.includes(name);

function write(file, contents) {
  writeFileSync(file, contents);
  console.log(`${file}  ${Math.round(contents.length / 1024)} KB`);
}

for (const id of Object.keys(TILE_RECIPES).filter(isWanted)) write(`assets/tiles/${id}.webp`, bakeTile(id));
if (isWanted('patterns')) write('src/catalog/baked/patterns.json', `${JSON.stringify(bakePatterns(), null, 1)}\n`);
