import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorText, Input } from '../../../components/controls/Field';
import { Row } from '../../../components/controls/layout';
import { Slider } from '../../../components/controls/Slider';
import { Txt } from '../../../components/controls/Txt';
import { BAR_FONT_SCALE, space } from '../../../constants/theme';
import { readNumberText } from '../../../design/typedColor';
import { hexOf } from '../../../utils/color';
import { SheetInput } from './SheetInput';

export const CHANNELS = {
  // Always vivid, or a grey would hide where the hues are.
  h: { name: 'Hue', max: 360, stops: [0, 60, 120, 180, 240, 300, 360], fixed: { s: 85, l: 52 } },
  s: { name: 'Saturation', max: 100, stops: [0, 100] },
  l: { name: 'Lightness', max: 100, stops: [0, 50, 100] },
};

export function ChannelRow({ channel, hsl, onChange }) {
  const { name, max, stops, fixed } = CHANNELS[channel];
  const colorAt = (value) => hexOf({ ...hsl, ...fixed, [channel]: value });
  const value = hsl[channel];
  const [typed, setTyped] = useState(null);
  const shown = typed?.value === value ? typed : null;

  function type(text) {
    const { value: next = value, error } = readNumberText(text, name, max);
    setTyped({ text, value: next, error });
    onChange(channel, next);
  }

  return (
    <>
      <Row>
        <Txt aria-hidden variant="label" tone="muted" maxFontSizeMultiplier={BAR_FONT_SCALE} style={styles.letter}>
          {name[0]}
        </Txt>
        <Slider
          testID={`slider-${channel}`}
          label={name}
          value={value}
          min={0}
          max={max}
          gradient={stops.map(colorAt)}
          thumbColor={colorAt(value)}
          onChange={(next) => onChange(channel, next)}
        />
        <Input
          as={SheetInput}
          testID={`mixer-${channel}`}
          label={`${name}, 0 to ${max}`}
          inputMode="numeric"
          selectTextOnFocus
          maxFontSizeMultiplier={BAR_FONT_SCALE}
          invalid={Boolean(shown?.error)}
          value={shown?.text ?? String(value)}
          onChangeText={type}
          onBlur={() => setTyped(null)}
          style={styles.number}
        />
      </Row>
      <ErrorText>{shown?.error}</ErrorText>
    </>
  );
}

const styles = StyleSheet.create({
  letter: { width: 16 },
  number: { width: 56, paddingHorizontal: space.xs, textAlign: 'center' },
});
