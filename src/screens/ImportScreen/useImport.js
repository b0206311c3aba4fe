import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useScreenTask } from '../../hooks/useScreenTask';
import { importCode, importPickedFiles, importPickedPicture, importTakenPhoto } from '../../store/library/importThunks';
import { pasteText } from '../../store/sharing/textThunks';

export function useImport(navigation) {
  const dispatch = useDispatch();
  const { run, running } = useScreenTask();
  const [text, setText] = useState('');
  const [errors, setErrors] = useState({});

  const attempt = (source, importing) =>
    run(async (signal) => {
      setErrors({});
      const { design, added, error, denial } = await dispatch(importing(signal));
      if (signal.aborted) return;
      if (design) navigation.popTo('Editor');
      else if (added) navigation.popTo('Tabs', { screen: 'Gallery' });
      else setErrors({ [source]: error, denial });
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
    submit: () =>
      text.trim() ? attempt('code', (signal) => importCode(text, signal)) : setErrors({ code: 'Paste a code first' }),
    chooseFile: () => attempt('file', importPickedFiles),
    choosePicture: () => attempt('picture', importPickedPicture),
    takePhoto: () => attempt('camera', importTakenPhoto),

    async paste() {
      const pasted = await dispatch(pasteText());
      if (pasted) type(pasted);
      else setErrors({ code: 'Nothing to paste. Copy a code first, and allow pasting if asked.' });
    },
  };
}
