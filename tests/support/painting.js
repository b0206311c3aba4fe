/** Runs a generator to its end, and gives what it returns. */
export function finished(steps) {
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
}

let clock = 0;

/** One frame of a scene, `elapsed` milliseconds after the last, with all the time that it wants. */
export const frameOf = (scene, picture, elapsed = 16, deadline = Infinity) =>
  scene.advance(picture, (clock += elapsed), deadline);

export function settle(scene, picture) {
  while (!frameOf(scene, picture, 1000).isAtRest);
}
