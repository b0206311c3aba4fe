const KEY_STEPS = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1, PageDown: -10, PageUp: 10 };
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The props that let a keyboard or a screen reader `nudge(steps)` a view's value. */
export function adjustable({ label, value, min, max }, nudge) {
  // A screen reader crosses any range in about twenty swipes.
  const swipe = Math.ceil((max - min) / 20);
  return {
    accessible: true,
    focusable: true,
    // iOS makes only this name adjustable; a browser reads it as a slider.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': value,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => nudge(nativeEvent.actionName === 'increment' ? swipe : -swipe),
    onKeyDown: ({ key }) => key in KEY_STEPS && nudge(KEY_STEPS[key]),
  };
}
