import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { adjustable } from '../../../components/controls/adjustable';
import { Drawing } from '../../../components/designs/Drawing';
import { turning } from '../../../design/palette/edits';
import { useDrag } from '../../../hooks/useDrag';
import { drawColorWheel } from '../../../rendering/colorWheel';
import { hslOf } from '../../../utils/color';
import { Marker, MARKER_SIZE } from './Marker';
import { changesForDrag, placeOf } from './wheelGeometry';

// More would bury each other. Every colour has its swatch.
const MOST_MARKERS = 32;
const REACH = 22;
const MARGIN = MARKER_SIZE / 4;

export function Wheel({ side, colors, onTry, onChange }) {
  const radius = side / 2 - MARGIN;
  const free = colors.filter(({ isLocked }) => !isLocked).map(({ hex }) => hex);
  const onWheel = ({ x, y }) => ({ x: (x - side / 2) / radius, y: (y - side / 2) / radius });
  const changesFor = (finger, start) => changesForDrag(free, onWheel(start), onWheel(finger), REACH / radius);
  const { element, detector } = useDrag({
    onMove: (finger, start) => onTry(changesFor(finger, start)),
    onEnd: (finger, start) => finger !== start && free.length > 0 && onChange(changesFor(finger, start)),
  });
  const turn = { label: 'Turn all unlocked colours', value: hslOf(free[0] ?? colors[0].hex).h, min: 0, max: 360 };

  return (
    <GestureDetector {...detector}>
      <View
        ref={element}
        testID="palette-wheel"
        {...adjustable(turn, (degrees) => onChange(turning(free, degrees)))}
        style={{ width: side, height: side }}
      >
        <View style={{ flex: 1, margin: MARGIN }}>
          <Drawing draw={drawColorWheel} />
        </View>
        {colors
          .slice(0, MOST_MARKERS)
          .reverse()
          .map(({ hex, shown, isLocked }) => {
            const { x, y } = placeOf(shown);
            return (
              <Marker key={hex} hex={shown} x={side / 2 + x * radius} y={side / 2 + y * radius} isLocked={isLocked} />
            );
          })}
      </View>
    </GestureDetector>
  );
}
