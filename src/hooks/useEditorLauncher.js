import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useScreenTask } from './useScreenTask';

/** `launch(open, subject)` runs the thunk `open(subject, signal)`, which opens a design, and then shows the Editor. */
export function useEditorLauncher() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { run } = useScreenTask();

  return useCallback(
    (open, subject) => run(async (signal) => (await dispatch(open(subject, signal))) && navigation.navigate('Editor')),
    [dispatch, navigation, run],
  );
}
