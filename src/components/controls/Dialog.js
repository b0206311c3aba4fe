import { useEffect, useState } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { layout } from './layout';
import { TapShield } from './TapShield';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

// iOS won't present a dialog while the one that led to it is still leaving.
const WAIT_TO_SHOW = Platform.OS === 'ios' ? 60 : 0;

// Android raises no keyboard for a field that is focused before the dialog's window is.
const WAIT_TO_FOCUS = Platform.OS === 'android' ? 150 : 0;

/** Shown for as long as it is mounted. `inputRef` is a field to focus. */
export function Dialog({ title, message, closeTitle = 'Cancel', onClose, closesOnScrim = true, inputRef, children }) {
  const [isShown, setIsShown] = useState(WAIT_TO_SHOW === 0);
  useEffect(() => {
    const timer = setTimeout(setIsShown, WAIT_TO_SHOW, true);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Modal
      visible={isShown}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={() => inputRef && setTimeout(() => inputRef.current?.focus(), WAIT_TO_FOCUS)}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        {closesOnScrim && (
          <Touchable role="none" aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        )}
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.box} contentContainerStyle={styles.content}>
          <Txt role="heading" variant="title">
            {title}
          </Txt>
          {message && <Txt tone="muted">{message}</Txt>}
          {children}
          {closeTitle && <Button kind="quiet" title={closeTitle} onPress={onClose} />}
        </ScrollView>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

/** A dialog that lists `actions`, each `{ title, icon, tone?, testID?, onPress }`, and closes when one is chosen. */
export function ActionMenu({ title, actions, onClose }) {
  const choose = (action) => {
    onClose();
    action.onPress();
  };
  return (
    <Dialog title={title} onClose={onClose}>
      {actions.map((action) => (
        <Touchable
          key={action.title}
          testID={action.testID}
          onPress={() => choose(action)}
          style={[layout.row, styles.action]}
        >
          <Icon name={action.icon} tone={action.tone ?? 'muted'} />
          <Txt tone={action.tone} style={layout.fill}>
            {action.title}
          </Txt>
        </Touchable>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  box: {
    flexGrow: 0,
    width: '88%',
    maxWidth: 400,
    maxHeight: '86%',
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  content: { padding: space.xl, paddingBottom: space.md, gap: space.md },
  action: { gap: space.lg, marginVertical: -space.xs },
});
