import { memo, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SWATCHES } from '../../../catalog/swatches';
import { TOOLS } from '../../../catalog/tools';
import { BarButton } from '../../../components/controls/BarButton';
import { colors, space, TOUCH_TARGET } from '../../../constants/theme';
import { colorsIn } from '../../../design/design';
import { selectDesign } from '../../../store/openDesign/designSlice';
import { chooseColor, openMixer, openPalette } from '../../../store/openDesign/toolThunks';
import { inkOn } from '../../../utils/color';
import { COLORS_LISTED } from '../constants';
import { asSwatches, SwatchRow } from './SwatchRow';
import { ToolButton } from './ToolBar';

const PICK = TOOLS.find(({ isBesideMix }) => isBesideMix);

function ShoeColors(props) {
  const design = useSelector(selectDesign);
  const swatches = useMemo(() => asSwatches(colorsIn(design).slice(0, COLORS_LISTED)), [design]);
  return <SwatchRow testID="shoe-colors" title="In shoe" swatches={swatches} {...props} />;
}

export const ColorRows = memo(function ColorRows() {
  const dispatch = useDispatch();
  const colorHex = useSelector((state) => state.tools.colorHex);
  const pick = useCallback((hex) => dispatch(chooseColor(hex)), [dispatch]);

  return (
    <View style={styles.rows}>
      <View style={styles.buttons}>
        <BarButton
          testID="open-mixer"
          title="Mix"
          label={`Mix a colour. Active: ${colorHex}`}
          icon="tune-variant"
          ink={inkOn(colorHex)}
          onPress={() => dispatch(openMixer())}
          style={[styles.mix, { backgroundColor: colorHex }]}
        />
        <ToolButton tool={PICK} />
      </View>
      <View style={styles.swatches}>
        <SwatchRow swatches={SWATCHES} current={colorHex} onPick={pick} />
        <ShoeColors current={colorHex} onPick={pick}>
          <View style={styles.palette}>
            <BarButton
              testID="open-palette"
              icon="palette"
              title="Palette"
              ink={colors.action}
              onPress={() => dispatch(openPalette())}
            />
          </View>
        </ShoeColors>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  rows: { flexDirection: 'row', gap: space.xs, paddingLeft: space.md },
  buttons: { width: TOUCH_TARGET + space.xs },
  mix: { borderWidth: 1, borderColor: colors.hairline },
  palette: { width: 56, height: TOUCH_TARGET },
  swatches: { flex: 1 },
});
