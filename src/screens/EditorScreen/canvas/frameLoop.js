/** Runs work before the next frame, once however often it is asked for. The drawing goes last. */
export function createFrameLoop() {
  const tasks = new Set();
  let draw = null;
  let request = null;

  function run() {
    tasks.forEach((task) => task());
    tasks.clear();
    request = null;
    draw?.();
  }

  function redraw() {
    request ??= requestAnimationFrame(run);
  }

  return {
    redraw,

    beforeNextFrame(task) {
      tasks.add(task);
      redraw();
    },

    /** Returns a function that stops. */
    start(drawFrame) {
      draw = drawFrame;
      redraw();
      return () => {
        cancelAnimationFrame(request);
        draw = request = null;
      };
    },
  };
}
