import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/controls/EmptyState';
import { MESSAGES } from '../../constants/messages';
import { useSingleTask } from '../../hooks/useSingleTask';

const PROBLEMS = {
  otherTab: {
    icon: 'tab',
    title: 'Sneaker Design is open in another tab',
    hint: 'Close that tab, and this one will start by itself.',
  },
  newer: {
    icon: 'update',
    title: 'Update the app to open your designs',
    hint: 'They were saved by a newer version, and have been left as they are.',
  },
  damaged: { icon: 'database-alert-outline', ...MESSAGES.damaged },
  rescueFailed: { icon: 'database-alert-outline', ...MESSAGES.rescueFailed },
  unavailable: {
    icon: 'database-alert-outline',
    title: 'Couldn’t open the app’s storage',
    hint: 'Free up space and try again. Nothing has been changed.',
  },
};

export function StartupProblemScreen({ problem, onRetry, onRescue }) {
  const { run, running } = useSingleTask();
  return (
    <EmptyState {...PROBLEMS[problem]}>
      {problem === 'unavailable' && <Button title="Try again" onPress={() => run(onRetry)} />}
      {['damaged', 'rescueFailed'].includes(problem) && (
        <Button testID="rescue" title="Rescue my designs" busy={Boolean(running)} onPress={() => run(onRescue)} />
      )}
    </EmptyState>
  );
}
