import { randomUUID } from 'expo-crypto';
import { toStoredPoints } from './trail';

export const createStroke = ({ panelId, tool, colorHex, width }, trail) => ({
  id: randomUUID(),
  panelId,
  tool,
  colorHex,
  width,
  points: toStoredPoints(trail),
});

/** A stroke as a .kicks file holds it. */
export const portableStroke = ({ id, panelId, tool, colorHex, width, points }) => ({
  id,
  panelId,
  tool,
  colorHex,
  width,
  points,
});

const textOf = (stroke) => JSON.stringify(portableStroke(stroke));

export const isSameStroke = (a, b) => textOf(a) === textOf(b);

/** What these strokes take in a .kicks file, commas included. Every field is ASCII. */
export const strokeBytes = (strokes) => strokes.reduce((bytes, stroke) => bytes + textOf(stroke).length + 1, 0);

// A recoloured stroke keeps its points, and so its length.
const unmatched = (strokes, others) => strokes.filter(({ points }, index) => points !== others[index]?.points);

export const bytesAddedBy = ({ added, removed }) =>
  strokeBytes(unmatched(added, removed)) - strokeBytes(unmatched(removed, added));
