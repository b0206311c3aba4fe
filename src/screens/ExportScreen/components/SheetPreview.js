import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { layout, Row } from '../../../components/controls/layout';
import { Txt } from '../../../components/controls/Txt';
import { ShoePicture } from '../../../components/designs/ShoePicture';
import { colors, space } from '../../../constants/theme';
import { paintListOf } from '../../../design/paintList';
import { useResolved } from '../../../hooks/useResolved';
import { calloutsFor, FIGURE } from '../../../rendering/exports/callouts';

const PAINTS_SHOWN = 9;

const Small = (props) => (
  <Txt variant="caption" numberOfLines={1} allowFontScaling={false} style={styles.small} {...props} />
);

/** The spec sheet's first page, in small. */
export function SheetPreview({ design }) {
  const callouts = useResolved(useCallback(() => calloutsFor(design), [design]));
  const paints = paintListOf(design);
  return (
    <View accessible role="img" aria-label="The spec sheet’s first page" style={styles.page}>
      <Txt variant="label" numberOfLines={1} style={styles.header}>
        {design.name}
      </Txt>
      <View>
        <ShoePicture design={design} aspect={FIGURE.aspect} />
        <View style={StyleSheet.absoluteFill}>
          {callouts && <SvgXml xml={callouts.svg.text} width="100%" height="100%" />}
        </View>
      </View>
      <Small variant="tag">{`Paint list${paints.length > PAINTS_SHOWN ? `: ${PAINTS_SHOWN} of ${paints.length}` : ''}`}</Small>
      <Row style={styles.paints}>
        {paints.slice(0, PAINTS_SHOWN).map(({ hex, name, where }) => (
          <Row key={hex} style={styles.paint}>
            <View style={[styles.swatch, { backgroundColor: hex }]} />
            <View style={layout.fill}>
              <Small variant="tag">{name}</Small>
              <Small>{hex}</Small>
              <Small>{where}</Small>
            </View>
          </Row>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { padding: space.lg, backgroundColor: colors.card },
  header: { borderBottomWidth: 1.5, borderBottomColor: colors.brand },
  small: { fontSize: 8, lineHeight: 10 },
  paints: { flexWrap: 'wrap', gap: 0 },
  paint: { width: '33.3%', gap: space.xs, paddingTop: space.xs + 2, paddingRight: space.xs },
  swatch: { width: 28, height: 28, borderRadius: 3, borderWidth: 1, borderColor: colors.hairline },
});
