import { StyleSheet, View } from 'react-native';
import { Strip } from '../../../components/controls/layout';
import { Swatch } from '../../../components/controls/Swatch';
import { Txt } from '../../../components/controls/Txt';
import { BAR_FONT_SCALE, TOUCH_TARGET } from '../../../constants/theme';

export const asSwatches = (hexes) => hexes.map((hex) => ({ hex }));

export const RowTitle = ({ children }) => (
  <Txt variant="caption" tone="muted" maxFontSizeMultiplier={BAR_FONT_SCALE} style={styles.title}>
    {children}
  </Txt>
);

/** Scrolling swatches, between an optional title and `children`. */
export function SwatchRow({ title, swatches, current, onPick, children, ...props }) {
  return (
    <View {...props} style={styles.row}>
      {title && <RowTitle>{title}</RowTitle>}
      <Strip>
        {swatches.map(({ hex, name }) => (
          <Swatch key={hex} hex={hex} name={name} selected={hex === current} onPick={onPick} />
        ))}
      </Strip>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  title: { minWidth: 56, flexShrink: 0 },
});
