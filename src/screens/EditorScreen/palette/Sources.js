import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { space } from '../../../constants/theme';
import { inventPalette } from '../../../design/palette/invent';
import { useDaily } from '../../../hooks/useDaily';

const Source = (props) => <Button kind="compact" repeats {...props} />;

/** The four ways to another colorway. */
export function Sources({ palette, photo, harmony }) {
  const daily = useDaily();

  function wear(colors, turn) {
    photo.close();
    palette.wear(colors, turn);
  }
  // Neighbouring schemes differ the most.
  const invent = () => wear(inventPalette(palette.locked, harmony, Math.random), palette.turn + 1);

  return (
    <View style={styles.column}>
      <Source testID="palette-new" icon="creation" title="New" label="New palette" onPress={invent} />
      <Source testID="palette-shuffle" icon="shuffle-variant" title="Shuffle" onPress={palette.shuffle} />
      <Source
        testID="palette-photo"
        icon="image-outline"
        title="Photo"
        label="From a photo"
        repeats={false}
        busy={photo.isReading}
        onPress={photo.choose}
      />
      <Source
        testID="palette-today"
        icon="calendar-today-outline"
        title="Today"
        label="Today’s palette"
        disabled={!daily}
        onPress={() => wear(daily.palette, daily.firstLayout)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ column: { flex: 1, maxWidth: 200, gap: space.xs + 2 } });
