import { useCallback, useState } from 'react';
import { readColorText } from '../../../design/typedColor';
import { hexOf, hslOf } from '../../../utils/color';

const fromHex = (hex) => ({ hex, hsl: hslOf(hex), text: hex });

/** A key changes one character, or replaces them all with one. */
const isPasted = (text, before) => text.length > 1 && Math.abs(text.length - before.length) > 1;

/**
 * Holds the colour as both hex and HSL. Whichever the user set is kept as they set it, because whole-number HSL can't
 * name every hex, and a grey has no hue.
 */
export function useMixedColor(initialHex) {
  const [color, setColor] = useState(() => fromHex(initialHex));
  const { error, isUnfinished } = readColorText(color.text);

  return {
    ...color,
    isValid: !error,
    error: isUnfinished && !color.isFinished ? null : error,
    setHex: useCallback((hex) => setColor(fromHex(hex)), []),
    finishText: () => setColor((now) => ({ ...now, isFinished: true })),

    setText(text) {
      const { hex } = readColorText(text);
      setColor((now) => ({
        ...(hex && hex !== now.hex ? fromHex(hex) : now),
        text,
        isFinished: isPasted(text, now.text),
      }));
    },

    setChannel: (channel, value) =>
      setColor((now) => {
        if (value === now.hsl[channel]) return now;
        const hsl = { ...now.hsl, [channel]: value };
        return { hsl, hex: hexOf(hsl), text: hexOf(hsl) };
      }),
  };
}
