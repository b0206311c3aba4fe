import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/controls/EmptyState';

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
  damaged: {
    icon: 'database-alert-outline',
    title: 'Your designs can’t be read',
    hint: 'Their database is damaged. It has been left as it is, so that it can be recovered.',
  },
  unavailable: {
    icon: 'database-alert-outline',
    title: 'Couldn’t open the app’s storage',
    hint: 'Free up space and try again. Nothing has been changed.',
  },
};

export function StartupProblemScreen({ problem, onRetry }) {
  return (
    <EmptyState {...PROBLEMS[problem]}>
      {problem === 'unavailable' && <Button title="Try again" onPress={onRetry} />}
    </EmptyState>
  );
}
