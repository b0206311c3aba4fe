import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { Icon } from './Icon';
import { Txt } from './Txt';

export function EmptyState({ icon, title, hint, children }) {
  return (
    <View style={styles.box}>
      <Icon name={icon} size={60} tone="muted" />
      <Txt role="heading" aria-level={2} variant="heading" center>
        {title}
      </Txt>
      <Txt variant="small" tone="muted" center style={styles.hint}>
        {hint}
      </Txt>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xl },
  hint: { maxWidth: 320, marginBottom: space.sm },
});
