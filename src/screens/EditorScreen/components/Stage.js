import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { findSilhouette } from '../../../catalog/silhouettes';
import { IconButton } from '../../../components/controls/Button';
import { Txt } from '../../../components/controls/Txt';
import { ViewTabs } from '../../../components/designs/ViewTabs';
import { LockedView } from '../../../components/paywall/LockedView';
import { BAR_FONT_SCALE, colors, radius, space } from '../../../constants/theme';
import { VIEW_NAMES } from '../../../constants/views';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useResolved } from '../../../hooks/useResolved';
import { useSize } from '../../../hooks/useSize';
import { loadArtwork } from '../../../rendering/artwork';
import { selectDesign } from '../../../store/openDesign/designSlice';
import { redo, undo } from '../../../store/openDesign/editThunks';
import { selectSheet, selectTool, selectView } from '../../../store/openDesign/toolsSlice';
import { chooseView, selectIsViewLocked } from '../../../store/openDesign/viewThunks';
import { ShoeCanvas } from '../canvas/ShoeCanvas';
import { STAGE_BAR_HEIGHT, STAGE_INSETS } from '../constants';
import { hintFor } from '../hint';

function History() {
  const dispatch = useDispatch();
  const canUndo = useSelector(({ openDesign }) => openDesign.past.length > 0 || openDesign.preview !== null);
  const canRedo = useSelector(({ openDesign }) => openDesign.future.length > 0 && openDesign.preview === null);
  return (
    <View style={styles.history}>
      <IconButton testID="undo" repeats icon="undo" label="Undo" disabled={!canUndo} onPress={() => dispatch(undo())} />
      <IconButton testID="redo" repeats icon="redo" label="Redo" disabled={!canRedo} onPress={() => dispatch(redo())} />
    </View>
  );
}

function Hint() {
  const text = useSelector((state) => hintFor(selectDesign(state), selectTool(state), state.tools));
  useAnnouncement(text);
  return (
    <View style={styles.hint}>
      <Txt testID="hint" role="status" variant="caption" tone="muted" center maxFontSizeMultiplier={BAR_FONT_SCALE}>
        {text}
      </Txt>
    </View>
  );
}

/** The shoe, and what floats over it. `covered` is how much of it an open sheet hides. */
export function Stage({ covered, fingerWatch }) {
  const dispatch = useDispatch();
  const silhouetteId = useSelector((state) => selectDesign(state).silhouetteId);
  const view = useSelector(selectView);
  const isLocked = useSelector(selectIsViewLocked);
  const hasSheet = useSelector(selectSheet) !== null;
  const art = useResolved(useCallback(() => loadArtwork(silhouetteId, view), [silhouetteId, view]));
  const [size, measure] = useSize();

  return (
    <View style={styles.stage} onLayout={measure}>
      {art && size && (
        <ShoeCanvas
          art={art}
          size={size}
          topInset={STAGE_INSETS.top}
          bottomInset={hasSheet ? covered : STAGE_INSETS.bottom}
          label={`${findSilhouette(silhouetteId).name}, ${VIEW_NAMES[view]} view`}
          fingerWatch={fingerWatch}
        />
      )}
      {isLocked && <LockedView />}
      <View style={styles.bar}>
        <History />
        <ViewTabs view={view} testIDPrefix="view" onChange={(next) => dispatch(chooseView(next))} />
      </View>
      {!hasSheet && !isLocked && <Hint />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.stage, overflow: 'hidden' },
  bar: {
    height: STAGE_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.sm,
    pointerEvents: 'box-none',
  },
  history: { flexDirection: 'row', borderRadius: radius.pill, backgroundColor: colors.card },
  hint: {
    alignSelf: 'center',
    marginBottom: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 2,
    borderRadius: radius.button,
    backgroundColor: colors.stage,
    pointerEvents: 'none',
  },
});
