import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../components/controls/layout';
import { CrashBoundary } from '../../components/shell/CrashBoundary';
import { useSize } from '../../hooks/useSize';
import { Controls } from './components/Controls';
import { EditorHeader } from './components/EditorHeader';
import { Sheet } from './components/Sheet';
import { Stage } from './components/Stage';
import { SHEET_HEIGHT, SHEET_SHARE } from './constants';
import { Mixer } from './mixer/Mixer';
import { Picker } from './picker/Picker';
import { useEditorSheets } from './useEditorSheets';

export function EditorScreen() {
  const { bottom } = useSafeAreaInsets();
  const sheets = useEditorSheets();
  const { sheet } = sheets;
  const [view, setView] = useState('side');
  const [screen, measureScreen] = useSize();
  const [controls, measureControls] = useSize();
  const sheetHeight = Math.round(Math.min(SHEET_HEIGHT + bottom, (screen?.height ?? 0) * SHEET_SHARE));

  return (
    <View style={layout.fill} onLayout={measureScreen}>
      <EditorHeader view={view} />
      <CrashBoundary>
        <Stage
          view={view}
          onViewChange={setView}
          sheetName={sheet?.name}
          covered={sheet ? Math.max(0, sheetHeight - (controls?.height ?? 0)) : 0}
        />
      </CrashBoundary>
      <Controls sheets={sheets} isCovered={Boolean(sheet)} onLayout={measureControls} />
      {sheet && (
        <Sheet height={sheetHeight} onClose={sheets.close}>
          {sheet.name === 'mixer' && <Mixer job={sheet.job} onDone={sheets.finish} />}
          {sheet.name === 'picker' && <Picker onMixTint={sheets.mixTint} onDone={sheets.close} />}
        </Sheet>
      )}
    </View>
  );
}
