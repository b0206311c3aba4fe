// A tap can open or close something, and the second half of a double tap would then press whatever has come under it.
// So a press leaves a small, unseen cover at its place for a moment.
import { useEffect, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { createCounter } from '../../utils/counter';

const DOUBLE_TAP = 400;
const LONGEST_FRAME = 50;
const RADIUS = 28;

const changes = createCounter();
let place = null;

function moveTo(next) {
  place = next;
  changes.add();
}

/** Time that the thread is held doesn't count, since the second tap may be waiting behind it. Returns a cancel. */
function afterSmoothTime(milliseconds, act) {
  let [left, last] = [milliseconds, performance.now()];
  let request = requestAnimationFrame(function count() {
    const now = performance.now();
    [left, last] = [left - Math.min(LONGEST_FRAME, now - last), now];
    if (left > 0) request = requestAnimationFrame(count);
    else act();
  });
  return () => cancelAnimationFrame(request);
}

/** A press from a keyboard or a screen reader has no place, and needs no cover. */
export function shieldTap({ nativeEvent: { pageX, pageY } = {} }) {
  if (pageX || pageY) moveTo({ left: pageX - RADIUS, top: pageY - RADIUS });
}

/** Goes last in each window: the app's, and every dialog's. */
export function TapShield() {
  const shown = useSyncExternalStore(changes.subscribe, () => place);
  const [held, setHeld] = useState(null);

  useEffect(() => (shown ? afterSmoothTime(DOUBLE_TAP, () => moveTo(null)) : undefined), [shown]);

  function letGo(event) {
    // Or a browser would click on what lies beneath.
    if (event.cancelable) event.preventDefault();
    setHeld(null);
  }

  if (!shown && !held) return null;
  return (
    <View
      collapsable={false}
      onTouchStart={() => setHeld(shown)}
      onTouchEnd={letGo}
      onTouchCancel={letGo}
      style={[styles.shield, held ?? shown]}
    />
  );
}

const styles = StyleSheet.create({
  // Android's gestures pass through a view that has no background.
  shield: { position: 'absolute', width: 2 * RADIUS, height: 2 * RADIUS, backgroundColor: '#80808001' },
});
