import { useCallback } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/controls/Chip';
import { layout, Row } from '../../../components/controls/layout';
import { Txt } from '../../../components/controls/Txt';
import { Drawing } from '../../../components/designs/Drawing';
import { ViewTabs } from '../../../components/designs/ViewTabs';
import { colors, space } from '../../../constants/theme';
import { SIDE_ONLY_BRUSHWORK } from '../../../constants/views';
import { BACKDROP_NAMES, backdropFor } from '../../../design/backdrops';
import { designsIn, SHAPE_NAMES } from '../../../design/exportKinds';
import { drawShotPixels } from '../../../rendering/exports/productShot';
import { PICTURE_ASPECT } from '../../../rendering/shoePicture';

const inPixels = PixelRatio.getPixelSizeForLayoutSize;

/** The picture that will be made, small, over the choices that change it. */
export function LookChooser({ design, look, watermark, onChange }) {
  const draw = useCallback(
    ({ width, height }, signal) =>
      drawShotPixels(design, {
        ...look,
        watermark,
        signal,
        size: { width: inPixels(width), height: inPixels(height) },
      }),
    [design, look, watermark],
  );
  const choices = (key, label, names, dotOf) => (
    <Row role="radiogroup" aria-label={label} style={[layout.wrap, styles.group]}>
      {Object.entries(names).map(([id, title]) => (
        <Chip
          key={id}
          role="radio"
          testID={`${key}-${id}`}
          title={title}
          dot={dotOf?.(id)}
          selected={id === look[key]}
          onPress={() => onChange({ [key]: id })}
        />
      ))}
    </Row>
  );
  return (
    <View style={layout.card}>
      <View style={styles.stage}>
        <View
          key={look.shape}
          accessible
          role="img"
          aria-label={design.name}
          testID="export-preview"
          style={styles[look.shape]}
        >
          <Drawing draw={draw} />
        </View>
      </View>
      <Row style={[layout.wrap, styles.choices]}>
        <ViewTabs view={look.view} testIDPrefix="export-view" onChange={(view) => onChange({ view })} />
        {choices('shape', 'Shape', SHAPE_NAMES)}
        {choices('backdrop', 'Backdrop', BACKDROP_NAMES, (id) => backdropFor(id, design).edge)}
      </Row>
      {look.view !== 'side' && designsIn(design).some(({ strokes }) => strokes.length > 0) && (
        <Txt variant="caption" tone="muted" center style={styles.note}>
          {SIDE_ONLY_BRUSHWORK}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { aspectRatio: PICTURE_ASPECT, alignItems: 'center', borderBottomWidth: 1, borderBottomColor: colors.divider },
  wide: { width: '100%', height: '100%' },
  square: { width: `${100 / PICTURE_ASPECT}%`, aspectRatio: 1 },
  choices: { justifyContent: 'center', gap: 0, padding: space.xs },
  group: { gap: space.xs + 2, flexShrink: 1, justifyContent: 'center' },
  note: { paddingBottom: space.sm },
});
