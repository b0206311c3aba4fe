import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Chip } from '../../../components/controls/Chip';
import { Icon } from '../../../components/controls/Icon';
import { Row } from '../../../components/controls/layout';
import { Txt } from '../../../components/controls/Txt';
import { BAR_FONT_SCALE, colors, radius, space } from '../../../constants/theme';
import { selectPlan } from '../../../store/plan/planSlice';

export function PlanBadge() {
  const navigation = useNavigation();
  const { isPro } = useSelector(selectPlan);
  if (!isPro) return <Chip title="Upgrade" onPress={() => navigation.navigate('Pro')} />;
  return (
    <Row testID="pro-badge" style={styles.badge}>
      <Icon name="crown" size={16} />
      <Txt variant="label" maxFontSizeMultiplier={BAR_FONT_SCALE}>
        Pro
      </Txt>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.badge,
  },
});
