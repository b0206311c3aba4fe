import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { BAR_FONT_SCALE, colors, radius, space } from '../../constants/theme';
import { VIEW_NAMES } from '../../constants/views';
import { decide } from '../../design/plan';
import { selectPlan } from '../../store/plan/planSlice';
import { Icon } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';
import { Txt } from '../controls/Txt';

export function ViewTabs({ view, testIDPrefix, onChange }) {
  const plan = useSelector(selectPlan);
  return (
    <View role="tablist" aria-label="View" style={styles.tabs}>
      {Object.entries(VIEW_NAMES).map(([id, name]) => {
        const isLocked = !decide(plan, { view: id }).allowed;
        return (
          <Touchable
            key={id}
            role="tab"
            testID={`${testIDPrefix}-${id}`}
            label={isLocked ? `${name}, Pro` : name}
            selected={id === view}
            onPress={() => onChange(id)}
            style={styles.tab}
          >
            <View style={[styles.pill, id === view && styles.selected]}>
              <Txt variant="label" tone={id === view ? 'selected' : 'muted'} maxFontSizeMultiplier={BAR_FONT_SCALE}>
                {name}
              </Txt>
              {isLocked && <Icon name="lock" size={12} tone="muted" />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  tab: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.md - 2,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.actionWash },
});
