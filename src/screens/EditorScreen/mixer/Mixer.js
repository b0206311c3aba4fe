import { useLayoutEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/controls/Button';
import { ErrorText, Input } from '../../../components/controls/Field';
import { Row } from '../../../components/controls/layout';
import { BAR_FONT_SCALE, colors, fonts, radius, space, TOUCH_TARGET } from '../../../constants/theme';
import { rememberColor } from '../../../store/openDesign/editThunks';
import { SheetHeader } from '../components/SheetHeader';
import { ChannelRow, CHANNELS } from './ChannelRow';
import { SheetInput } from './SheetInput';
import { Suggestions } from './Suggestions';
import { useMixedColor } from './useMixedColor';

/** The memoised `onChange(hex)` follows the colour as it is mixed. With `onWearDaily`, today's row offers "Use all". */
export function Mixer({ title, initialHex, onChange, onApply, onWearDaily, onClose }) {
  const dispatch = useDispatch();
  const color = useMixedColor(initialHex);
  const { hex } = color;

  useLayoutEffect(() => {
    onChange(hex);
  }, [onChange, hex]);

  function apply() {
    if (!color.isValid) return color.finishText();
    onApply(hex);
    dispatch(rememberColor(hex));
    onClose();
  }

  return (
    <>
      <SheetHeader title={title} onClose={onClose} />
      <View style={styles.header}>
        <Row>
          <View testID="mixer-color" style={[styles.current, { backgroundColor: hex }]} />
          <Input
            as={SheetInput}
            testID="mixer-hex"
            label="Hex colour"
            autoCapitalize="characters"
            selectTextOnFocus
            maxFontSizeMultiplier={BAR_FONT_SCALE}
            invalid={Boolean(color.error)}
            value={color.text}
            onChangeText={color.setText}
            onBlur={color.finishText}
            onSubmitEditing={apply}
            style={styles.hex}
          />
          <Button testID="mixer-apply" title="Apply" onPress={apply} />
        </Row>
        <ErrorText>{color.error}</ErrorText>
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
        {Object.keys(CHANNELS).map((channel) => (
          <ChannelRow key={channel} channel={channel} hsl={color.hsl} onChange={color.setChannel} />
        ))}
        <Suggestions hex={hex} onPick={color.setHex} onWearDaily={onWearDaily} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.md, paddingBottom: space.sm, gap: space.xs },
  current: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.swatch,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  hex: { flex: 1, minWidth: 0, paddingHorizontal: space.sm, fontFamily: fonts.mono },
  body: { paddingHorizontal: space.md, paddingBottom: space.sm, gap: 2 },
});
