import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../../components/controls/Button';
import { ActionMenu } from '../../../components/controls/Dialog';
import { Icon } from '../../../components/controls/Icon';
import { Row } from '../../../components/controls/layout';
import { Touchable } from '../../../components/controls/Touchable';
import { Txt } from '../../../components/controls/Txt';
import { RenameDialog } from '../../../components/designs/RenameDialog';
import { HeaderBar } from '../../../components/shell/HeaderBar';
import { BAR_FONT_SCALE } from '../../../constants/theme';
import { selectSaveStatus } from '../../../store/library/draftsSlice';
import { continueInCopy } from '../../../store/library/libraryThunks';
import { saveAndReport } from '../../../store/library/saveThunks';
import { renamed, selectDesign } from '../../../store/openDesign/designSlice';
import { keepWhatIsShown } from '../../../store/openDesign/editThunks';
import { selectView } from '../../../store/openDesign/toolsSlice';
import { SAVE_STATES } from '../constants';

export function EditorHeader() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const name = useSelector((state) => selectDesign(state).name);
  const view = useSelector(selectView);
  const status = SAVE_STATES[useSelector(selectSaveStatus)];
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);

  // These all act on the design, so it must be the one on the screen.
  const asShown = (act) => () => {
    dispatch(keepWhatIsShown());
    act();
  };

  const actions = [
    { title: 'Rename', icon: 'form-textbox', onPress: () => setDialog('rename') },
    { title: 'Save as a copy', icon: 'content-copy', onPress: asShown(() => dispatch(continueInCopy())) },
    { title: 'Preview', icon: 'eye-outline', onPress: asShown(() => navigation.navigate('Preview', { view })) },
  ];

  return (
    <HeaderBar onBack={navigation.goBack}>
      <Touchable
        testID="design-menu"
        label={`${name}, ${status.text}. Rename, copy or preview`}
        onPress={() => setDialog('menu')}
        style={styles.title}
      >
        <Row style={styles.nameRow}>
          <Txt
            testID="design-name"
            variant="strong"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_FONT_SCALE}
            style={styles.name}
          >
            {name}
          </Txt>
          <Icon name="chevron-down" size={18} tone="muted" />
        </Row>
        <Txt testID="save-status" variant="caption" tone={status.tone} maxFontSizeMultiplier={BAR_FONT_SCALE}>
          {status.text}
        </Txt>
      </Touchable>
      <IconButton testID="save" icon={status.icon} label="Save" onPress={asShown(() => dispatch(saveAndReport()))} />
      <IconButton
        testID="open-share"
        icon="share-variant-outline"
        label="Share"
        onPress={asShown(() => navigation.navigate('Share'))}
      />
      <IconButton
        testID="open-export"
        icon="download"
        tone="brand"
        label="Export"
        onPress={asShown(() => navigation.navigate('Export'))}
      />
      {dialog === 'menu' && <ActionMenu title={name} actions={actions} onClose={closeDialog} />}
      {dialog === 'rename' && (
        <RenameDialog name={name} onRename={(next) => dispatch(renamed(next))} onClose={closeDialog} />
      )}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, justifyContent: 'center' },
  nameRow: { gap: 0 },
  name: { flexShrink: 1 },
});
