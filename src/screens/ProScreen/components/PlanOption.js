import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { Txt } from '../../../components/controls/Txt';
import { colors, radius, space } from '../../../constants/theme';
import { PLAN_TITLES } from '../constants';

export function PlanOption({ plan: { id, period, priceString }, selected, onChoose }) {
  return (
    <Touchable
      role="radio"
      testID={`plan-${id}`}
      selected={selected}
      onPress={() => onChoose(id)}
      style={[styles.option, selected && styles.selected]}
    >
      <Txt variant="label">{PLAN_TITLES[period]}</Txt>
      <Txt variant="title">{priceString}</Txt>
      <Txt variant="caption" tone="muted">
        a {period}
      </Txt>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexBasis: 120,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.selected, backgroundColor: colors.actionWash },
});
