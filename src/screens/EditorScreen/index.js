import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../components/controls/layout';
import { CrashBoundary } from '../../components/shell/CrashBoundary';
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
  const [screenHeight, setScreenHeight] = useState(0);
  const [controlsHeight, setControlsHeight] = useState(0);
  const sheetHeight = Math.round(Math.min(SHEET_HEIGHT + bottom, screenHeight * SHEET_SHARE));

  // A screen that another covers measures zero in a browser.
  const keepHeight =
    (setHeight) =>
    ({ nativeEvent }) =>
      nativeEvent.layout.height > 0 && setHeight(nativeEvent.layout.height);

  return (
    <View style={layout.fill} onLayout={keepHeight(setScreenHeight)}>
      <EditorHeader view={view} />
      <CrashBoundary>
        <Stage
          view={view}
          onViewChange={setView}
          sheetName={sheet?.name}
          covered={sheet ? Math.max(0, sheetHeight - controlsHeight) : 0}
        />
      </CrashBoundary>
      <Controls sheets={sheets} isCovered={Boolean(sheet)} onLayout={keepHeight(setControlsHeight)} />
      {sheet && (
        <Sheet height={sheetHeight} onClose={sheets.close}>
          {sheet.name === 'mixer' && <Mixer job={sheet.job} onDone={sheets.finish} />}
          {sheet.name === 'picker' && <Picker onMixTint={sheets.mixTint} onDone={sheets.close} />}
        </Sheet>
      )}
    </View>
  );
}
