// Where a fade runs. Its direction and its ends are those of the side view, and the other views follow from that.
import { Skia } from '@shopify/react-native-skia';
import { runKeyOf } from '../design/fade';

// Of the run, at each end, is pure colour. Panels end in points, where less would hardly show.
const PLAIN_END = 0.12;
// How far forward of its back a panel can be seen from behind, in units.
const SEEN_FROM_BEHIND = 220;

const knownSpans = new WeakMap();

/** The least and the most that a panel reaches in a direction. */
function spanOf(panel, [cos, sin], angle) {
  if (knownSpans.get(panel)?.angle !== angle) {
    const builder = Skia.PathBuilder.Make();
    const turn = Skia.Matrix([cos, sin, 0, -sin, cos, 0, 0, 0, 1]);
    builder.addPath(panel.path, turn);
    const turned = builder.detach();
    const { x, width } = turned.computeTightBounds();
    [turned, turn, builder].forEach((made) => made.dispose());
    knownSpans.set(panel, { angle, span: [x, x + width] });
  }
  return knownSpans.get(panel).span;
}

/** Each gives a side view's x and y as `[x, y, distance from the centre line, 1]` weigh them in this view. */
const TO_SIDE = {
  side: () => [
    [1, 0, 0, 0],
    [0, 1, 0, 0],
  ],
  top(own, side, reach) {
    const stretch = side.width / own.width;
    return [
      [stretch, 0, 0, side.x - own.x * stretch],
      [0, 0, side.height / reach, side.y],
    ];
  },
  heel(own, side, reach) {
    const stretch = side.height / own.height;
    return [
      [0, 0, Math.min(side.width, SEEN_FROM_BEHIND) / reach, side.x],
      [0, stretch, 0, side.y - own.y * stretch],
    ];
  },
};

/**
 * The `centreLine` of a panel, as the weights of `[x, y, 1]` that give the distance from it, and the `weights` that give
 * a point's share of the way along the fade.
 */
export function runOf(art, panel, styles) {
  const styleOf = ({ panelId }) => styles.find((style) => style.panelId === panelId);
  const { angle } = styleOf(panel).fade;
  const direction = [Math.cos, Math.sin].map((ratio) => ratio((angle * Math.PI) / 180));
  const side = art.side ?? art;
  const key = runKeyOf(styleOf(panel));
  const ends = styles
    .filter((style) => runKeyOf(style) === key)
    .flatMap(({ panelId }) => spanOf(side.panelsById[panelId], direction, angle));
  const [least, most] = [Math.min(...ends), Math.max(...ends)];
  const [start, length] = [least + PLAIN_END * (most - least), (1 - 2 * PLAIN_END) * (most - least)];

  const { x, y, width, height } = panel.bounds;
  const [centreLine, reach] =
    art.viewId === 'top' ? [[0, 1, -y - height / 2], height / 2] : [[1, 0, -x - width / 2], width / 2];
  const [toX, toY] = TO_SIDE[art.viewId](panel.bounds, side.panelsById[panel.panelId].bounds, reach);
  const weights = toX.map(
    (weight, index) => (weight * direction[0] + toY[index] * direction[1] - (index === 3 ? start : 0)) / length,
  );
  return { centreLine, weights };
}
