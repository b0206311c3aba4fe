import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, CONTENT_WIDTH, radius, shadows, space } from '../../constants/theme';
import { Txt } from './Txt';

/** A scrolling page with one centred column. */
export function Page({ children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, { paddingBottom: space.xl + bottom }]}
    >
      {children}
    </ScrollView>
  );
}

export const Card = ({ style, ...props }) => <View {...props} style={[layout.card, layout.padded, style]} />;

export const Row = ({ style, ...props }) => <View {...props} style={[layout.row, style]} />;

/** A row that scrolls sideways when it doesn't fit. */
export const Strip = ({ contentStyle, ...props }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    {...props}
    contentContainerStyle={[layout.strip, contentStyle]}
  />
);

export function Section({ title, action, children }) {
  return (
    <View style={layout.section}>
      <Row>
        <Txt role="heading" aria-level={2} variant="heading" style={layout.fill}>
          {title}
        </Txt>
        {action}
      </Row>
      {children}
    </View>
  );
}

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  // Buttons in a wrapping row share the width, and stack when their titles don't fit.
  grow: { flexGrow: 1 },
  wrap: { flexWrap: 'wrap' },
  column: {
    width: '100%',
    maxWidth: CONTENT_WIDTH + 2 * space.lg,
    alignSelf: 'center',
    padding: space.lg,
    gap: space.lg,
  },
  card: { backgroundColor: colors.card, borderRadius: radius.card, overflow: 'hidden', ...shadows.card },
  padded: { padding: space.lg, gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  strip: { alignItems: 'center' },
  section: { gap: space.sm },
});
