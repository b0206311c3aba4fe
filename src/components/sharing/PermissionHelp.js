import { useDispatch } from 'react-redux';
import { openPhoneSettings } from '../../store/sharing/exportThunks';
import { Button } from '../controls/Button';
import { ErrorText } from '../controls/Field';

const HELP = {
  photos: {
    retry: 'Sneaker Design needs your permission to add to your photos.',
    settings: 'Adding to your photos is turned off. Allow it in Settings, or use Share.',
  },
  camera: {
    retry: 'Sneaker Design needs your permission to use the camera.',
    settings: 'The camera is turned off for this app. Allow it in Settings, or use a picture.',
  },
};

/** Shows nothing unless `denial` is 'retry' or 'settings'. */
export function PermissionHelp({ permission, denial, onRetry }) {
  const dispatch = useDispatch();
  return (
    <>
      <ErrorText>{HELP[permission][denial]}</ErrorText>
      {denial === 'retry' && <Button kind="secondary" title="Try again" onPress={onRetry} />}
      {denial === 'settings' && (
        <Button kind="secondary" title="Open Settings" onPress={() => dispatch(openPhoneSettings())} />
      )}
    </>
  );
}
