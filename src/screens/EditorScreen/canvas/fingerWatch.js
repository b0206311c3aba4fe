import { Gesture } from 'react-native-gesture-handler';
import { createCounter } from '../../../utils/counter';

/** A recogniser for the whole screen that never claims a touch. `subscribe` hears when a finger joins another. */
export function createFingerWatch() {
  const crowdings = createCounter();
  let isCrowded = false;
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .manualActivation(true)
    .onTouchesDown(({ allTouches }) => {
      isCrowded = allTouches.length > 1;
      if (isCrowded) crowdings.add();
    })
    .onTouchesUp(() => (isCrowded = false))
    .onFinalize(() => (isCrowded = false));
  return { gesture, subscribe: crowdings.subscribe, isCrowded: () => isCrowded };
}
