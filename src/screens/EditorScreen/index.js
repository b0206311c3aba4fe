import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { layout } from '../../components/controls/layout';
import { CrashBoundary } from '../../components/shell/CrashBoundary';
import { useSize } from '../../hooks/useSize';
import { selectSheet } from '../../store/openDesign/toolsSlice';
import { showSheet } from '../../store/openDesign/viewThunks';
import { createFingerWatch } from './canvas/fingerWatch';
import { Controls } from './components/Controls';
import { EditorHeader } from './components/EditorHeader';
import { Sheet } from './components/Sheet';
import { Stage } from './components/Stage';
import { SHEET_HEIGHT, SHEET_SHARE } from './constants';
import { PaintMixer } from './mixer/PaintMixer';
import { PaletteSheet } from './palette/PaletteSheet';
import { Picker } from './picker/Picker';
import { TintMixer } from './picker/TintMixer';

const SHEETS = { mixer: PaintMixer, picker: Picker, tint: TintMixer, palette: PaletteSheet };

export function EditorScreen() {
  const dispatch = useDispatch();
  const { bottom } = useSafeAreaInsets();
  const sheet = useSelector(selectSheet);
  const [fingerWatch] = useState(createFingerWatch);
  const [screen, measureScreen] = useSize();
  const [controls, measureControls] = useSize();
  const sheetHeight = Math.round(Math.min(SHEET_HEIGHT + bottom, (screen?.height ?? Infinity) * SHEET_SHARE));
  const closeSheet = useCallback(() => dispatch(showSheet(sheet.returnTo ?? null)), [dispatch, sheet]);
  const Contents = SHEETS[sheet?.name];

  return (
    <GestureDetector gesture={fingerWatch.gesture} touchAction="auto" enableContextMenu>
      <View collapsable={false} style={layout.fill} onLayout={measureScreen}>
        <EditorHeader />
        <CrashBoundary>
          <Stage fingerWatch={fingerWatch} covered={sheet ? Math.max(0, sheetHeight - (controls?.height ?? 0)) : 0} />
        </CrashBoundary>
        <Controls isCovered={Boolean(sheet)} onLayout={measureControls} />
        {sheet && (
          <Sheet height={sheetHeight} onClose={closeSheet}>
            <Contents sheet={sheet} onClose={closeSheet} />
          </Sheet>
        )}
      </View>
    </GestureDetector>
  );
}
