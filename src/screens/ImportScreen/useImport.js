import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useSingleTask } from '../../hooks/useSingleTask';
import { importCode, importPickedFiles, importPickedPicture } from '../../store/library/importThunks';
import { pasteText } from '../../store/sharing/textThunks';

export function useImport(navigation) {
  const dispatch = useDispatch();
  const { run, running } = useSingleTask();
  const [text, setText] = useState('');
  const [errors, setErrors] = useState({});

  const attempt = (source, thunk) =>
    run(async () => {
      // The second half of a double tap can land while this screen slides away.
      if (!navigation.isFocused()) return;
      setErrors({});
      const { design, added, error } = await dispatch(thunk);
      if (design) navigation.popTo('Editor');
      else if (added) navigation.popTo('Tabs', { screen: 'Gallery' });
      else setErrors({ [source]: error });
    }, source);

  function type(next) {
    setText(next);
    setErrors({});
  }

  return {
    text,
    errors,
    running,
    type,
    submit: () => (text.trim() ? attempt('code', importCode(text)) : setErrors({ code: 'Paste a code first' })),
    chooseFile: () => attempt('file', importPickedFiles()),
    choosePicture: () => attempt('picture', importPickedPicture()),

    async paste() {
      const pasted = await dispatch(pasteText());
      if (pasted) type(pasted);
      else setErrors({ code: 'Nothing to paste. Copy a code first, and allow pasting if asked.' });
    },
  };
}
