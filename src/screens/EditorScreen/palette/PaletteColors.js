import { memo } from 'react';
import { FlatList, View } from 'react-native';
import { IconButton } from '../../../components/controls/Button';
import { Swatch } from '../../../components/controls/Swatch';

const LockableSwatch = memo(function LockableSwatch({ hex, shown, isLocked, selected, onPick, onToggleLock }) {
  return (
    <View>
      <Swatch hex={shown} repeats={false} selected={selected} onPick={onPick} />
      <IconButton
        repeats
        icon={isLocked ? 'lock' : 'lock-open-variant-outline'}
        size={18}
        tone={isLocked ? 'selected' : 'muted'}
        label={`Lock ${shown}`}
        selected={isLocked}
        onPress={() => onToggleLock(hex)}
      />
    </View>
  );
});

/** Every colour of the design, however many. `chosen` is the first of two to swap. */
export const PaletteColors = ({ colors, chosen, ...listeners }) => (
  <FlatList
    testID="palette-colors"
    horizontal
    showsHorizontalScrollIndicator={false}
    windowSize={3}
    data={colors}
    keyExtractor={({ hex }) => hex}
    renderItem={({ item }) => <LockableSwatch {...item} selected={item.hex === chosen} {...listeners} />}
  />
);
