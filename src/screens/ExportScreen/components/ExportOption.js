import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/controls/Icon';
import { layout, Row } from '../../../components/controls/layout';
import { Touchable } from '../../../components/controls/Touchable';
import { Txt } from '../../../components/controls/Txt';
import { colors, radius, space } from '../../../constants/theme';

export function ExportOption({ option: { id, icon, title, detail }, note, isLocked, isRunning, onStart }) {
  return (
    <Touchable
      testID={`export-${id}`}
      aria-busy={isRunning}
      onPress={() => onStart(id)}
      style={[layout.card, layout.row, styles.option]}
    >
      <View style={styles.icon}>
        {isRunning ? (
          <ActivityIndicator aria-label="Exporting" color={colors.brand} />
        ) : (
          <Icon name={icon} tone="brand" />
        )}
      </View>
      <View style={layout.fill}>
        <Txt variant="strong">{title}</Txt>
        <Txt variant="caption" tone="muted">
          {isRunning ? 'Working…' : detail}
        </Txt>
      </View>
      {note && (
        <Txt variant="label" tone="action" style={styles.note}>
          {note}
        </Txt>
      )}
      {isLocked && (
        <Row style={styles.lock}>
          <Icon name="lock" size={12} />
          <Txt variant="tag">Pro</Txt>
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { gap: space.md, padding: space.md },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.brandWash,
  },
  note: { maxWidth: '35%' },
  lock: {
    gap: 2,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.badge,
  },
});
