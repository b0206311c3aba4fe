import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { REWARDS_PER_DAY } from '../../constants/limits';
import { decide } from '../../design/plan';
import { selectPlan } from '../../store/plan/planSlice';
import { Button } from '../controls/Button';
import { Dialog } from '../controls/Dialog';
import { Txt } from '../controls/Txt';

/** Offers Pro and, given `onWatch`, a rewarded video while today has any left. `children` are further ways out. */
export function UpgradeOffer({ title, message, watchTitle, onWatch, onClose, children }) {
  const navigation = useNavigation();
  const canWatch = decide(useSelector(selectPlan), { reward: true }).allowed;
  const closeThen = (action) => () => {
    onClose();
    action();
  };
  return (
    <Dialog title={title} message={message} closeTitle="Not now" onClose={onClose}>
      <Button testID="go-pro" icon="crown" title="Go Pro" onPress={closeThen(() => navigation.navigate('Upgrade'))} />
      {children}
      {onWatch && canWatch && (
        <Button
          testID="watch-video"
          kind="secondary"
          icon="play-circle-outline"
          title={watchTitle}
          onPress={closeThen(onWatch)}
        />
      )}
      {onWatch && !canWatch && (
        <Txt variant="small" tone="muted" center>
          You’ve had today’s {REWARDS_PER_DAY} video rewards. More tomorrow.
        </Txt>
      )}
    </Dialog>
  );
}
