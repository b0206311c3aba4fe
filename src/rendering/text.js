import { Skia, TextAlign } from '@shopify/react-native-skia';
import { FONT_FILES } from '../constants/fontFiles';
import { fonts } from '../constants/theme';
import { remembered } from '../utils/async';
import { loadAsset } from './assets';

const loadFonts = remembered(async () => {
  const registry = Skia.TypefaceFontProvider.Make();
  for (const family of [fonts.bold, fonts.medium, fonts.mono]) {
    registry.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(await loadAsset(FONT_FILES[family])), family);
  }
  return registry;
});

/**
 * Resolves to `typeset(text, style, width)`, which lays out a paragraph for the caller to paint and dispose.
 * Paragraphs, unlike plain text, fall back to a phone's own fonts for emoji and other scripts.
 */
export async function loadTypesetter() {
  const provider = await loadFonts();
  return (text, { family, size, color, spacing = 0, leading = 1.2, align = 'Left' }, width) => {
    const builder = Skia.ParagraphBuilder.Make({ textAlign: TextAlign[align] }, provider);
    builder.pushStyle({
      fontFamilies: [family],
      fontSize: size,
      color: Skia.Color(color),
      letterSpacing: spacing * size,
      heightMultiplier: leading,
    });
    builder.addText(text);
    const paragraph = builder.build();
    // Only a browser's builder has to be freed, or can be.
    builder.dispose?.();
    paragraph.layout(width);
    return paragraph;
  };
}

/** Centred on the height of `box`, at the style's size or as much smaller as it takes to fit. */
export function paintText(canvas, typeset, text, style, box) {
  let paragraph = typeset(text, style, box.width);
  for (let size = style.size * 0.94; paragraph.getHeight() > box.height && size > 1; size *= 0.94) {
    paragraph.dispose();
    paragraph = typeset(text, { ...style, size }, box.width);
  }
  paragraph.paint(canvas, box.x, box.y + (box.height - paragraph.getHeight()) / 2);
  paragraph.dispose();
}
