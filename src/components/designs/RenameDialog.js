import { useRef, useState } from 'react';
import { MESSAGES } from '../../constants/messages';
import { cleanName, isValidName } from '../../design/names';
import { Button } from '../controls/Button';
import { Dialog } from '../controls/Dialog';
import { Field } from '../controls/Field';

export function RenameDialog({ name, onRename, onClose }) {
  const input = useRef(null);
  const [text, setText] = useState(name);
  const [wasRefused, setWasRefused] = useState(false);
  const cleaned = cleanName(text);

  function submit() {
    if (!isValidName(cleaned)) return setWasRefused(true);
    onRename(cleaned);
    onClose();
  }

  return (
    <Dialog title="Rename design" inputRef={input} onClose={onClose} closesOnScrim={text === name}>
      <Field
        ref={input}
        testID="rename-text"
        label="Name"
        value={text}
        error={wasRefused && !isValidName(cleaned) ? MESSAGES.badName : null}
        selectTextOnFocus
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      <Button testID="rename-submit" title="Rename" onPress={submit} />
    </Dialog>
  );
}
