import { createSelector } from '@reduxjs/toolkit';
import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { findPanel, findSilhouette } from '../../../catalog/silhouettes';
import { IconButton } from '../../../components/controls/Button';
import { Txt } from '../../../components/controls/Txt';
import { ViewTabs } from '../../../components/designs/ViewTabs';
import { LockedView } from '../../../components/paywall/LockedView';
import { BAR_FONT_SCALE, colors, radius, space } from '../../../constants/theme';
import { VIEW_NAMES } from '../../../constants/views';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useResolved } from '../../../hooks/useResolved';
import { useSize } from '../../../hooks/useSize';
import { useViewedDesign } from '../../../hooks/useViewedDesign';
import { loadArtwork } from '../../../rendering/artwork';
import { redone, selectDesign, selectShown, undone } from '../../../store/openDesign/designSlice';
import { selectTool } from '../../../store/openDesign/toolsSlice';
import { ShoeCanvas } from '../canvas/ShoeCanvas';
import { STAGE_BAR_HEIGHT, STAGE_INSETS } from '../constants';
import { hintFor } from '../hint';

const NO_STROKES = [];

function History() {
  const dispatch = useDispatch();
  const canUndo = useSelector((state) => state.openDesign.past.length > 0);
  const canRedo = useSelector((state) => state.openDesign.future.length > 0);
  return (
    <View style={styles.history}>
      <IconButton testID="undo" icon="undo" label="Undo" disabled={!canUndo} onPress={() => dispatch(undone())} />
      <IconButton testID="redo" icon="redo" label="Redo" disabled={!canRedo} onPress={() => dispatch(redone())} />
    </View>
  );
}

function Hint({ text }) {
  useAnnouncement(text);
  return (
    <View style={styles.hint}>
      <Txt testID="hint" role="status" variant="caption" tone="muted" maxFontSizeMultiplier={BAR_FONT_SCALE}>
        {text}
      </Txt>
    </View>
  );
}

function gestureFor(tool, view, sheetName) {
  if (sheetName) return sheetName === 'picker' ? 'select' : 'look';
  return view !== 'side' && tool.isForStrokes ? 'select' : tool.gesture;
}

/** The shoe, and what floats over it. `covered` is how much of it an open sheet hides. */
export function Stage({ view, onViewChange, sheetName, covered }) {
  const { design, isLocked } = useViewedDesign(useSelector(selectDesign), view);
  const tool = useSelector(selectTool);
  const { panelId, isBucketLoaded } = useSelector((state) => state.tools);
  const { silhouetteId, strokes } = design;
  const art = useResolved(useCallback(() => loadArtwork(silhouetteId, view), [silhouetteId, view]));
  const [size, measure] = useSize();
  const blank = isLocked ? design.panels : null;
  const selectPicture = useMemo(
    () =>
      createSelector(
        [selectShown, selectDesign, (state) => state.tools.panelId],
        (shown, kept, selected) =>
          shown && {
            panels: blank ?? shown.panels,
            strokes: view === 'side' ? shown.strokes : NO_STROKES,
            isPreview: shown !== kept,
            outlined: blank ? null : [selected],
          },
      ),
    [blank, view],
  );
  const panelName = panelId && findPanel(silhouetteId, panelId).name;

  return (
    <View style={styles.stage} onLayout={measure}>
      {art && size && (
        <ShoeCanvas
          art={art}
          size={size}
          topInset={STAGE_INSETS.top}
          bottomInset={sheetName ? covered : STAGE_INSETS.bottom}
          label={`${findSilhouette(silhouetteId).name}, ${VIEW_NAMES[view]} view`}
          selectPicture={selectPicture}
          gestureName={gestureFor(tool, view, sheetName)}
        />
      )}
      {isLocked && <LockedView />}
      <View style={styles.bar}>
        <History />
        <ViewTabs view={view} testIDPrefix="view" onChange={onViewChange} />
      </View>
      {!sheetName && !isLocked && (
        <Hint text={hintFor({ tool, isBucketLoaded, panelName, view, hasStrokes: strokes.length > 0 })} />
      )}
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
