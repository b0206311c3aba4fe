import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { layout } from '../../components/controls/layout';
import { CrashBoundary } from '../../components/shell/CrashBoundary';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useSize } from '../../hooks/useSize';
import { selectSheet } from '../../store/openDesign/toolsSlice';
import { showSheet } from '../../store/openDesign/viewThunks';
import { createFingerWatch } from './canvas/fingerWatch';
import { Controls } from './components/Controls';
import { EditorHeader } from './components/EditorHeader';
import { Sheet } from './components/Sheet';
import { Stage } from './components/Stage';
import { SHEET_HEIGHT, SHEET_SHARE, TYPING_SHEET_HEIGHT } from './constants';
import { PaintMixer } from './mixer/PaintMixer';
import { PaletteSheet } from './palette/PaletteSheet';
import { PartMixer } from './picker/PartMixer';
import { Picker } from './picker/Picker';

const SHEETS = { mixer: PaintMixer, picker: Picker, part: PartMixer, palette: PaletteSheet };

export function EditorScreen() {
  const dispatch = useDispatch();
  const { bottom } = useSafeAreaInsets();
  const sheet = useSelector(selectSheet);
  const [fingerWatch] = useState(createFingerWatch);
  const [screen, measureScreen] = useSize();
  const [controls, measureControls] = useSize();
  const keyboard = useKeyboardHeight();
  // A sheet rides up on the keyboard, so the picker shrinks to its field and leaves the shoe in view.
  const isTyping = keyboard > 0 && sheet?.name === 'picker';
  const fullHeight = Math.round(Math.min(SHEET_HEIGHT + bottom, (screen?.height ?? Infinity) * SHEET_SHARE));
  const sheetHeight = isTyping ? TYPING_SHEET_HEIGHT + bottom : fullHeight;
  const sheetTop = sheetHeight + (isTyping ? keyboard : 0);
  const closeSheet = useCallback(() => dispatch(showSheet(sheet.returnTo ?? null)), [dispatch, sheet]);
  const Contents = SHEETS[sheet?.name];

  return (
    <GestureDetector gesture={fingerWatch.gesture} touchAction="auto" enableContextMenu>
      <View collapsable={false} style={layout.fill} onLayout={measureScreen}>
        <EditorHeader />
        <CrashBoundary>
          <Stage fingerWatch={fingerWatch} covered={sheet ? Math.max(0, sheetTop - (controls?.height ?? 0)) : 0} />
        </CrashBoundary>
        <Controls isCovered={Boolean(sheet)} onLayout={measureControls} />
        {sheet && (
          <Sheet height={sheetHeight} onClose={closeSheet}>
            <Contents sheet={sheet} isTyping={isTyping} onClose={closeSheet} />
          </Sheet>
        )}
      </View>
    </GestureDetector>
  );
}
