import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button, IconButton } from '../../../components/controls/Button';
import { ErrorText, Input } from '../../../components/controls/Field';
import { Row } from '../../../components/controls/layout';
import { BAR_FONT_SCALE, colors, fonts, radius, space, TOUCH_TARGET } from '../../../constants/theme';
import { preview, rememberColor } from '../../../store/openDesign/editThunks';
import { ChannelRow, CHANNELS } from './ChannelRow';
import { SheetInput } from './SheetInput';
import { Suggestions } from './Suggestions';
import { useMixedColor } from './useMixedColor';

export function Mixer({ job, onDone }) {
  const dispatch = useDispatch();
  const color = useMixedColor(job.colorHex);
  const { hex } = color;

  useEffect(() => {
    dispatch(preview(job.editFor?.(hex) ?? null));
    return () => dispatch(preview(null));
  }, [dispatch, job, hex]);

  function apply() {
    if (!color.isValid) return color.finishText();
    dispatch(job.apply(hex));
    dispatch(rememberColor(hex));
    onDone();
  }

  return (
    <>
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
          <Button testID="mixer-apply" title={job.title ?? 'Apply'} label={job.label} onPress={apply} />
          <IconButton
            testID="close-sheet"
            icon="close"
            tone="muted"
            label="Close without changing"
            onPress={onDone}
            style={styles.close}
          />
        </Row>
        <ErrorText>{color.error}</ErrorText>
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
        {Object.keys(CHANNELS).map((channel) => (
          <ChannelRow key={channel} channel={channel} hsl={color.hsl} onChange={color.setChannel} />
        ))}
        <Suggestions hex={hex} onPick={color.setHex} onDone={onDone} />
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
  close: { marginHorizontal: -space.sm },
  body: { paddingHorizontal: space.md, paddingBottom: space.sm, gap: space.xs },
});
