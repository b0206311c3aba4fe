import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/controls/Icon';
import { Touchable } from '../components/controls/Touchable';
import { Txt } from '../components/controls/Txt';
import { BAR_FONT_SCALE, colors, space } from '../constants/theme';

const ICONS = { Home: 'home-variant', Gallery: 'view-grid', Daily: 'calendar-today', Pro: 'crown' };

export function TabBar({ state, navigation, insets }) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isCurrent = index === state.index;
        const tone = isCurrent ? 'brand' : 'muted';
        return (
          <Touchable
            key={key}
            role="tab"
            testID={`tab-${name.toLowerCase()}`}
            selected={isCurrent}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={isCurrent ? ICONS[name] : `${ICONS[name]}-outline`} tone={tone} />
            <Txt variant="tag" tone={tone} maxFontSizeMultiplier={BAR_FONT_SCALE}>
              {name}
            </Txt>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  tab: { flex: 1, maxWidth: 140, alignItems: 'center', gap: 2, paddingVertical: space.sm },
});
