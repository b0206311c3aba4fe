import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Chip } from '../../../components/controls/Chip';
import { Strip } from '../../../components/controls/layout';
import { space } from '../../../constants/theme';
import { showPickerTab } from '../../../store/openDesign/toolThunks';
import { showSheet } from '../../../store/openDesign/viewThunks';
import { SheetHeader } from '../components/SheetHeader';
import { FadeTab } from './FadeTab';
import { ItemsTab } from './ItemsTab';
import { LetteringTab } from './LetteringTab';
import { useSelection } from './useSelection';

const TABS = {
  material: { title: 'Materials', Contents: ItemsTab },
  pattern: { title: 'Patterns', Contents: ItemsTab },
  fade: { title: 'Fade', Contents: FadeTab },
  lettering: { title: 'Lettering', Contents: LetteringTab },
};

export function Picker({ sheet, isTyping, onClose }) {
  const dispatch = useDispatch();
  const { name } = useSelection();
  const [scrolled, setScrolled] = useState(null);
  const current = scrolled?.sheet === sheet ? scrolled.tab : sheet.tab;
  const { Contents } = TABS[sheet.tab];
  const mix = (target, tab = sheet.tab) =>
    dispatch(showSheet({ name: 'part', ...target, previews: true, returnTo: { ...sheet, tab } }));

  return (
    <>
      <SheetHeader title={name} isLive onClose={onClose} />
      {!isTyping && (
        <View>
          <Strip role="tablist" contentStyle={styles.tabs}>
            {Object.entries(TABS).map(([tab, { title }]) => (
              <Chip
                key={tab}
                role="tab"
                testID={`picker-${tab}`}
                title={title}
                selected={tab === current}
                onPress={() => dispatch(showPickerTab(tab))}
              />
            ))}
          </Strip>
        </View>
      )}
      <Contents sheet={sheet} onMix={mix} onScrolledTo={(tab) => tab !== current && setScrolled({ sheet, tab })} />
    </>
  );
}

const styles = StyleSheet.create({ tabs: { gap: 6, paddingHorizontal: space.md } });
