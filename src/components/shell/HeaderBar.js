import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_FONT_SCALE, colors, space } from '../../constants/theme';
import { IconButton } from '../controls/Button';
import { layout } from '../controls/layout';
import { Txt } from '../controls/Txt';

/** The flat bar on every screen. `children` follow the title, or stand in for it. */
export function HeaderBar({ title, onBack, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <View style={[styles.row, !onBack && styles.inset]}>
        {onBack && <IconButton testID="back" icon="arrow-left" label="Back" onPress={onBack} />}
        {title && (
          <Txt
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_FONT_SCALE}
            style={layout.fill}
          >
            {title}
          </Txt>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.divider },
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  inset: { paddingHorizontal: space.lg },
});
