// The knot from above: two loose ends with their aglets, and the turn of lace that binds them.
import { glow, shade } from '../geometry/airbrush';
import { ribbon, taper } from '../geometry/figures';
import { knot, line, shape, stationsAlong } from '../geometry/spline';
import { flatLace } from './flatLace';
import { moved } from './mirror';

const AGLET = { length: 36, width: 9.5 };

/** The width of lace that the knot is drawn for. */
const DRAWN_WIDTH = 28;

const SURROUNDS = '-60,-60! 60,-60! 60,60! -60,60!';

const UNDER_TURN = {
  spine: '8,-28 0,0 -8,28',
  outline: '-12,-30!10 22,-26!14 23,2 12,30!10 -22,26!14 -23,-2',
  pleats: ['16,-32 12,-16 12,0', '-16,32 -12,16 -12,0'],
};

const OVER_TURN = {
  spine: '-22,-10 0,0 22,10',
  outline: '-16,-23!5 6,-13 26,-2!5 25,10 18,21!5 -5,13 -27,5!5 -25,-10',
  pleats: ['-28,-6 -10,1 10,9', '28,6 12,0 -6,-9'],
};

function aglet(endSpine) {
  const { at } = stationsAlong(endSpine, 2)[1];
  const lengthways = (left) => `${knot(at(-2, left))} ${knot(at(AGLET.length, left))}`;
  const crimps = [5, 10].map((ahead) => `${knot(at(ahead, -6))} ${knot(at(ahead, 6))}`).join('|');
  return {
    panelId: 'laces',
    group: 'lace',
    spine: lengthways(0),
    shape: ribbon(lengthways(0), () => AGLET.width, 5),
    thickness: 0.6,
    padding: 3,
    grooves: [{ along: line(crimps), width: 1, strength: 0.5 }],
    airbrush: [glow(taper(lengthways(0), 4), 0.9, 1)],
  };
}

/** `ends` are spines measured from `centre`, in units that grow with the lace's `width`. */
export function topKnot(centre, width, ends) {
  const around = (points) =>
    moved(points, (point) => point.map((part, axis) => centre[axis] + (part * width) / DRAWN_WIDTH));
  const turn = ({ spine, outline, pleats }) => ({
    panelId: 'laces',
    group: 'lace',
    spine: around(spine),
    shape: shape(around(outline)),
    padding: 4,
    airbrush: [
      shade(shape(around(`${SURROUNDS} | ${outline}`)), 0.4, 4),
      glow(taper(around(spine), 14), 0.4, 5),
      ...pleats.map((pleat) => shade(taper(around(pleat), 3.2), 0.45, 1)),
    ],
  });
  const looseEnd = (spine) => [
    flatLace(spine, 0.9 * width, { tipWidth: AGLET.width - 2, crestAt: 0.3, dipAt: 0.62 }),
    aglet(spine),
  ];
  return [turn(UNDER_TURN), ...ends.map(around).flatMap(looseEnd), turn(OVER_TURN)];
}
