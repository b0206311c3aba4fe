// One run of flat lace, seen face on. Distances are measured along its spine, in artboard units.
import { glow, shade } from '../geometry/airbrush';
import { circle, taper } from '../geometry/figures';
import { distance } from '../geometry/hobby';
import { knot, line, shape, stationsAlong } from '../geometry/spline';
import { smoothstep } from '../lighting/fields';

const SAMPLES = 200;
const BANK_SPACING = 17;
const GATHER_LENGTH = 27;
const GATHERED_SHARE = 0.58;
const TWIST_REACH = 30;
const EDGE_ON_SHARE = 0.4;

const through = (points) => points.map((point) => knot(point)).join(' ');

/** `on(along, across)` is a point on the lace, with `across` from -1 at one edge to 1 at the other. */
function tapeOf(spine, width, { twistAt, tipWidth }) {
  const stations = stationsAlong(spine, SAMPLES + 1);
  const step = distance(stations[0].at(0, 0), stations[1].at(0, 0));
  const length = step * SAMPLES;
  const narrowed = (share, reach, away) => share + (1 - share) * smoothstep(0, reach, away);
  const widthAt = (along) =>
    width *
    narrowed(GATHERED_SHARE, GATHER_LENGTH, along) *
    (twistAt ? narrowed(EDGE_ON_SHARE, TWIST_REACH, Math.abs(along - twistAt * length)) : 1) *
    (tipWidth ? narrowed(tipWidth / width, GATHER_LENGTH, length - along) : 1);
  const on = (along, across = 0) => {
    const index = Math.max(0, Math.min(SAMPLES, Math.round(along / step)));
    return stations[index].at(along - index * step, (across * widthAt(along)) / 2);
  };
  return { length, on };
}

function lengthways({ length, on }, across) {
  const count = Math.ceil(length / BANK_SPACING);
  return Array.from({ length: count + 1 }, (_, index) => on((length * index) / count, across));
}

function outlineOf(tape) {
  const bank = (side) =>
    lengthways(tape, side).map((point, index, points) => knot(point, index % (points.length - 1) ? '' : '!'));
  return shape([...bank(1), knot(tape.on(tape.length + 5)), ...bank(-1).reverse(), knot(tape.on(-5))].join(' '));
}

const band = ({ on }, along, breadth) => taper(through([on(along, -2.6), on(along, 2.6)]), breadth);

const reversed = ({ length, on }) => ({ length, on: (along, across = 0) => on(length - along, -across) });

/** The lace pleats as it is gathered, rises over the rim, and drops into the dark. */
const passage = (tape) => [
  glow(band(tape, 19, 12), 0.45, 4),
  shade(taper(through([tape.on(-6, 0.1), tape.on(14, 0.22), tape.on(38, 0.36)]), 3.6), 0.36, 1.2),
  shade(taper(through([tape.on(-6, -0.3), tape.on(10, -0.4), tape.on(25, -0.46)]), 2.8), 0.28, 1),
  shade(band(tape, -2, 20), 0.6, 4),
  shade(band(tape, -5, 15), 1, 2),
];

/** In a half turn, one edge crosses over to the other side, and the face beyond it starts in shade. */
function halfTurn(tape, along) {
  const edge = (lag) =>
    through([-1, -0.4, 0, 0.4, 1].map((share) => tape.on(along + lag + 18 * share, Math.sin((share * Math.PI) / 2))));
  return {
    grooves: [{ along: line(edge(0)), width: 1, strength: 0.7 }],
    airbrush: [glow(circle(...tape.on(along - 12, 0.3), 8), 0.5, 5), shade(taper(edge(10), 11), 0.42, 3)],
  };
}

/**
 * A piece whose `spine` starts where the lace leaves an eyelet or a knot. With `tipWidth` it is gathered at its far
 * end too. `twistAt`, `crestAt` and `dipAt` are shares of its length: where it turns over, stands highest and sinks.
 */
export function flatLace(spine, width, { tipWidth, endsInEyelet, twistAt, crestAt = 0.5, dipAt }) {
  const tape = tapeOf(spine, width, { twistAt, tipWidth: endsInEyelet ? GATHERED_SHARE * width : tipWidth });
  const twist = twistAt ? halfTurn(tape, twistAt * tape.length) : { grooves: [], airbrush: [] };
  return {
    panelId: 'laces',
    group: 'lace',
    spine,
    shape: outlineOf(tape),
    thickness: 0.6,
    grooves: twist.grooves,
    airbrush: [
      glow(band(tape, crestAt * tape.length, 30), 0.3, 10),
      ...passage(tape),
      ...(endsInEyelet ? passage(reversed(tape)) : []),
      ...(dipAt ? [shade(band(tape, dipAt * tape.length, 26), 0.2, 9)] : []),
      ...twist.airbrush,
    ],
  };
}
