import { shade } from './airbrush';
import { circle } from './figures';
import { distance } from './hobby';
import { knot, shape, stationsAlong } from './spline';

/** Criss-cross lacing from the side: each eyelet sends a strand over the tongue's ridge, and one comes back under the eyestay. */
export function sideLacing({ eyeletLine, ridgeLine, count, width }) {
  const eyelets = stationsAlong(eyeletLine, count);
  const ridge = stationsAlong(ridgeLine, 200);
  const pitch = distance(eyelets[0].at(0, 0), eyelets[1].at(0, 0));
  const strand = (eyelet, reach, side) => {
    const miss = (crest) => Math.abs((crest.x - eyelet.x) * eyelet.dx + (crest.y - eyelet.y) * eyelet.dy - reach);
    const crest = ridge.reduce((best, candidate) => (miss(candidate) < miss(best) ? candidate : best));
    const rise = (crest.x - eyelet.x) * eyelet.dy - (crest.y - eyelet.y) * eyelet.dx;
    const half = (width / 2) * side;
    const outline = [
      knot(eyelet.at(-9 * side, 2), '!6'),
      knot(eyelet.at(reach * 0.25 - half * 1.15, rise * 0.36)),
      knot(eyelet.at(reach * 0.7 - half * 1.05, rise * 0.8)),
      knot(crest.at(-half * 0.1, side > 0 ? 5 : 0)),
      knot(crest.at(half * (side > 0 ? 1.9 : 1.2), side > 0 ? 2 : -3), '!5'),
      knot(eyelet.at(reach * 0.68 + half * 1.05, rise * 0.63)),
      knot(eyelet.at(reach * 0.25 + half, rise * 0.22)),
      knot(eyelet.at(4 * side, -8), '!6'),
    ];
    const airbrush = [shade(circle(eyelet.x, eyelet.y, 8), 0.6, 5)];
    return { panelId: 'laces', group: 'lace', shape: shape(outline.join(' ')), airbrush };
  };
  return {
    over: eyelets.map((eyelet, index) => strand(eyelet, index === count - 1 ? 8 : pitch * 0.52, 1)),
    under: eyelets.slice(1).map((eyelet) => strand(eyelet, -pitch * 0.36, -1)),
    holes: eyelets.map(({ x, y }) => circle(x, y, 8.5)).join(''),
    rings: eyelets.map(({ x, y }) => circle(x, y, 14)).join(''),
  };
}
