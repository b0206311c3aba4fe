// Several designs at one scale, each over a letter and its name, for a client to pick from.
import { maxBy } from 'es-toolkit';
import { findView } from '../../catalog/views';
import { LINEUP_LETTERS } from '../../design/exportKinds';
import { paintDesign } from '../shoePicture';
import { paintName } from './name';

export async function paintLineup(canvas, designs, { size, view, ink }) {
  const unit = size.width / 100;
  const label = { gap: 1.4 * unit, height: 3.6 * unit };
  const shoes = designs.map(({ silhouetteId }) => findView(silhouetteId, view).bounds);
  const [widest, tallest] = ['width', 'height'].map((side) => Math.max(...shoes.map((shoe) => shoe[side])));

  function gridOf(columns) {
    const rows = Math.ceil(designs.length / columns);
    // The bottom margin keeps clear of the watermark.
    const cell = { width: (size.width - 4 * unit) / columns, height: (size.height - 8 * unit) / rows };
    const room = { width: cell.width - 5 * unit, height: cell.height - label.gap - label.height - 1.5 * unit };
    return { columns, cell, scale: Math.min(room.width / widest, room.height / tallest) };
  }
  const grids = designs.map((_design, index) => gridOf(index + 1));
  const { columns, cell, scale } = maxBy(grids, (grid) => grid.scale);

  for (const [index, design] of designs.entries()) {
    const row = Math.floor(index / columns);
    const inRow = Math.min(columns, designs.length - row * columns);
    const middle = size.width / 2 + ((index % columns) - (inRow - 1) / 2) * cell.width;
    const floor = 2.5 * unit + (row + 0.5) * cell.height + (tallest * scale - label.gap - label.height) / 2;
    const centred = (width, y, height) => ({ x: middle - width / 2, y, width, height });
    const height = shoes[index].height * scale;
    await paintDesign(canvas, design, centred(shoes[index].width * scale, floor - height, height), { view });
    await paintName(
      canvas,
      `${LINEUP_LETTERS[index]} · ${design.name}`,
      { size: 2 * unit, color: ink, align: 'Center' },
      centred(cell.width - 2 * unit, floor + label.gap, label.height),
    );
  }
}
