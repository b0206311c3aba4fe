import { lerp, noise, times, TURN } from '../tiles/noise';
import { inkBlot, respace, traceContours } from './contours';
import { blob, curve, scatter, spot, turn } from './shapes';

/** Paint flicked from a brush: a few splashes with their spray, among many fine flecks. */
export function speckle(random) {
  const tile = { width: 300, height: 240 };
  const splashes = scatter(
    random,
    tile,
    times(20, () => random.between(3.6, 6.4)),
    5,
  );
  const flecks = (count, low, high) =>
    scatter(
      random,
      tile,
      times(count, () => lerp(low, high, random() ** 2)),
      3,
      splashes,
    ).map(({ at, radius }) =>
      spot(random, at, radius, { corners: 5, stretch: random.between(1, 1.4), heading: random() * TURN }),
    );
  const splash = ({ at, radius }) => {
    const heading = random() * TURN;
    const spray = times(3, (drop) =>
      spot(random, turn([radius * (2.1 + 1.1 * drop), random.spread(2)], heading, at), radius * (0.42 - 0.1 * drop), {
        corners: 5,
        stretch: 1.4,
        heading,
      }),
    );
    return spot(random, at, radius, { corners: 9, roughness: 0.3, stretch: 1.2, heading }) + spray.join('');
  };
  const layers = [
    { strength: 0.5, d: flecks(110, 1.1, 3).join('') },
    { strength: 1, d: [...splashes.map(splash), ...flecks(130, 1.2, 3.4)].join('') },
  ];
  return { ...tile, layers };
}

/** Drops along a wandering limb. With `forks`, it puts out fingers that end in round lobes. */
function limb(random, at, heading, { length, girth, forks }) {
  const drops = [];
  const [beat, steps] = [random() * TURN, Math.round(length / girth)];
  let [place, direction] = [at, heading];
  for (let step = 0; step <= steps; step++) {
    drops.push({ at: place, radius: girth * (0.85 + 0.25 * Math.sin(beat + 1.3 * step)) });
    if (forks && step % 2 === 0 && random() < 0.8) {
      const sideways = direction + (random() < 0.5 ? 1 : -1) * random.between(0.8, 1.5);
      const finger = { length: girth + random.between(8, 24), girth: Math.max(4, girth * 0.5) };
      drops.push(...limb(random, turn([girth * 0.6, 0], sideways, place), sideways, finger));
    }
    // Limbs are drawn back towards the horizontal, which gives a woodland print its drift.
    direction += random.spread(0.6) - 0.28 * Math.sin(2 * direction);
    place = turn([girth, 0], direction, place);
  }
  return drops;
}

export function camo(random) {
  const tile = { width: 520, height: 360 };
  const layer = (strength, count, length, girth) => {
    const patches = scatter(
      random,
      tile,
      times(count, () => 0),
      40,
    ).map(({ at }) => {
      const half = (way) =>
        limb(random, at, way + random.spread(0.6), { length: length * random.between(0.5, 1.3), girth, forks: true });
      return inkBlot([...half(0), ...half(Math.PI)], { flow: 1.8, spacing: 7 });
    });
    return { strength, d: patches.join('') };
  };
  return { ...tile, layers: [layer(0.3, 16, 60, 20), layer(0.62, 14, 56, 13), layer(1, 15, 42, 6.5)] };
}

/** One to three brush marks that nearly close around a centre. */
function rosette(random, { at, radius }) {
  const [marks, tilt, stretch] = [Math.floor(random.between(1.8, 3.9)), random() * TURN, random.between(1.02, 1.24)];
  const onRim = (angle, reach) =>
    turn([reach * stretch * Math.cos(angle), (reach / stretch) * Math.sin(angle)], tilt, at);
  const shares = times(marks, () => random.between(0.55, 1.45));
  const whole = shares.reduce((sum, share) => sum + share);
  let start = random() * TURN;
  const ring = shares.map((share) => {
    const arc = (TURN * share) / whole;
    const [sweep, weight] = [Math.max(0.3, arc - random.between(0.78, 1.1)), radius * random.between(0.19, 0.27)];
    const count = Math.max(2, Math.round(sweep * 3.8));
    const drops = times(count + 1, (drop) => ({
      at: onRim(start + (sweep * drop) / count, radius * (0.78 + random.spread(0.07))),
      radius: weight * (0.72 + 0.42 * Math.sin((Math.PI * drop) / count) + random.spread(0.2)),
    }));
    start += arc;
    return inkBlot(drops, { flow: 0.7, spacing: 4.4 });
  });
  return {
    ring: ring.join(''),
    centre: blob(times(8, (corner) => onRim((TURN * corner) / 8, radius * random.between(0.76, 0.9)))),
  };
}

export function leopard(random) {
  const tile = { width: 380, height: 300 };
  const large = scatter(
    random,
    tile,
    times(34, (index) => lerp(27, 17, index / 33)),
    400,
  );
  const small = scatter(
    random,
    tile,
    times(30, () => 5),
    300,
    large,
  );
  const rosettes = large.map((mark) => rosette(random, { ...mark, radius: Math.min(mark.radius, mark.room - 1) }));
  const spots = small.map(({ at, room }) =>
    spot(random, at, Math.min(6.5, room * 0.42), { roughness: 0.32, stretch: 1.35, heading: random() * TURN }),
  );
  const layers = [
    { strength: 0.36, d: rosettes.map(({ centre }) => centre).join('') },
    { strength: 1, d: [...rosettes.map(({ ring }) => ring), ...spots].join('') },
  ];
  return { ...tile, layers };
}

/** A contour map of rolling hills, with every fourth line heavier, as on a survey sheet. */
export function topo(random) {
  const tile = { width: 540, height: 380 };
  const [hills, spurs, bendX, bendY] = [
    [3, 3],
    [8, 6],
    [5, 4],
    [5, 4],
  ].map((counts) => noise(random, ...counts));
  const altitude = (x, y) => {
    const [u, v] = [x / tile.width + 0.13, y / tile.height + 0.21];
    const bent = [u + 0.025 * bendX(u, v), v + 0.03 * bendY(u, v)];
    return hills(...bent) + 0.2 * spurs(...bent);
  };
  const lines = (isHeavy) =>
    times(21, (index) => index - 10)
      .filter((level) => (level % 4 === 0) === isHeavy)
      .flatMap((level) => traceContours(altitude, level * 0.16, { x: 0, y: 0, ...tile }, 2))
      .filter((line) => !line.isClosed || line.points.length > 16)
      .map((line) => (line.isClosed ? blob : curve)(respace(line, 9)))
      .join('');
  const layers = [
    { strength: 0.85, lineWidth: 1.8, d: lines(false) },
    { strength: 1, lineWidth: 3.8, d: lines(true) },
  ];
  return { ...tile, layers };
}
