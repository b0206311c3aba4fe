import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useSingleTask } from './useSingleTask';

/** `launch(thunk)` runs a thunk that opens a design, and then shows the Editor. A double tap launches once. */
export function useEditorLauncher() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { run } = useSingleTask();

  return useCallback(
    (opening) =>
      run(async () => {
        if (navigation.isFocused() && (await dispatch(opening))) navigation.navigate('Editor');
      }),
    [dispatch, navigation, run],
  );
}
