import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { Txt } from '../../components/controls/Txt';
import { ShoePicture } from '../../components/designs/ShoePicture';
import { ViewTabs } from '../../components/designs/ViewTabs';
import { LockedView } from '../../components/paywall/LockedView';
import { colors, space } from '../../constants/theme';
import { SIDE_ONLY_BRUSHWORK, VIEW_NAMES } from '../../constants/views';
import { completePanels } from '../../design/design';
import { decide } from '../../design/plan';
import { selectDesign } from '../../store/openDesign/designSlice';
import { selectPlan } from '../../store/plan/planSlice';

export function PreviewScreen({ route }) {
  const { bottom } = useSafeAreaInsets();
  const [view, setView] = useState(route.params.view);
  const design = useSelector(selectDesign);
  const isLocked = !decide(useSelector(selectPlan), { view }).allowed;
  const blank = useMemo(() => ({ ...design, panels: completePanels(design.silhouetteId) }), [design]);
  return (
    <View style={[styles.screen, { paddingBottom: bottom }]}>
      <ViewTabs view={view} testIDPrefix="preview" onChange={setView} />
      <View style={styles.stage}>
        <ShoePicture
          key={view}
          testID="preview-shoe"
          design={isLocked ? blank : design}
          view={view}
          aspect={view === 'heel' ? 1 : undefined}
          label={`${VIEW_NAMES[view]} view`}
        />
        <Txt variant="title" center>
          {design.name}
        </Txt>
        <Txt variant="small" tone="muted" center>
          {view !== 'side' && design.strokes.length > 0 ? SIDE_ONLY_BRUSHWORK : ' '}
        </Txt>
        {isLocked && <LockedView />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingTop: space.md, backgroundColor: colors.stage },
  stage: { flex: 1, width: '100%', maxWidth: 900, alignSelf: 'center', justifyContent: 'center', gap: space.sm },
});
