// The knot from above: two loose ends with their aglets, and the turn of lace that binds them.
import { glow, shade } from '../geometry/airbrush';
import { ribbon, taper } from '../geometry/figures';
import { knot, line, shape, stationsAlong } from '../geometry/spline';
import { flatLace } from './flatLace';
import { moved } from './mirror';

const AGLET = { length: 36, width: 9.5 };

/** The width of lace that the knot is drawn for. */
const DRAWN_WIDTH = 28;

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
  const turn = (spine, outline, pleat) => ({
    panelId: 'laces',
    group: 'lace',
    spine: around(spine),
    shape: shape(around(outline)),
    padding: 6,
    airbrush: [glow(taper(around(spine), 14), 0.4, 5), shade(taper(around(pleat), 3.4), 0.34, 1.2)],
  });
  return [
    turn('8,-28 0,0 -8,28', '-10,-29!10 22,-24!12 23,2 10,29!10 -22,24!12 -23,-2', '8,-30 0,0 -8,30'),
    ...ends
      .map(around)
      .flatMap((spine, index) => [
        flatLace(spine, width, { tipWidth: AGLET.width - 2, twistAt: index && 0.5, crestAt: 0.3, dipAt: 0.66 }),
        aglet(spine),
      ]),
    turn('-21,-10 0,0 21,10', '-14,-22!7 7,-14 26,1!7 23,11 16,19!7 -6,14 -26,3!7 -23,-11', '-22,-6 -4,4 18,9'),
  ];
}
