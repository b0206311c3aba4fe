import { useNavigation } from '@react-navigation/native';
import { Button } from '../controls/Button';
import { Dialog } from '../controls/Dialog';

/** Offers Pro. `children` are further ways out. */
export function UpgradeOffer({ title, message, onClose, children }) {
  const navigation = useNavigation();
  const goPro = () => {
    onClose();
    navigation.navigate('Upgrade');
  };
  return (
    <Dialog title={title} message={message} closeTitle="Not now" onClose={onClose}>
      <Button testID="go-pro" icon="crown" title="Go Pro" onPress={goPro} />
      {children}
    </Dialog>
  );
}
