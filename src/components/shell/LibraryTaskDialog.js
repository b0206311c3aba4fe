import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MESSAGES } from '../../constants/messages';
import { colors, radius } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { rescueLibrary } from '../../store/library/rescueThunks';
import { selectLibraryTask, taskEnded, taskStopped } from '../../store/library/taskSlice';
import { counted } from '../../utils/text';
import { Button } from '../controls/Button';
import { Dialog } from '../controls/Dialog';
import { Txt } from '../controls/Txt';

function Progress({ done, total }) {
  if (total === 0 || done > total) return <ActivityIndicator aria-label="Working" color={colors.brand} />;
  return (
    <>
      <View
        role="progressbar"
        aria-label="Designs"
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={done}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${(100 * done) / total}%` }]} />
      </View>
      <Txt variant="small" tone="muted">
        {`${done.toLocaleString()} of ${counted(total, 'design')}`}
      </Txt>
    </>
  );
}

/** Backups, restores and rescues, over whichever screen is open. */
export function LibraryTaskDialog() {
  const dispatch = useDispatch();
  const task = useSelector(selectLibraryTask);
  useAnnouncement(task?.lines && task.title);
  const close = () => dispatch(taskEnded());

  if (!task) return null;
  if (task.offersRescue) {
    return (
      <Dialog title={MESSAGES.damaged.title} message={MESSAGES.damaged.hint} closeTitle="Not now" onClose={close}>
        <Button testID="rescue" title="Rescue my designs" onPress={() => dispatch(rescueLibrary())} />
      </Dialog>
    );
  }
  if (task.lines)
    return <Dialog title={task.title} message={task.lines.join('\n') || null} closeTitle="Done" onClose={close} />;
  return (
    <Dialog
      title={task.title}
      closeTitle={task.canStop ? 'Cancel' : null}
      closesOnScrim={false}
      onClose={() => dispatch(taskStopped())}
    >
      <Progress {...task.progress} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.pill, overflow: 'hidden', backgroundColor: colors.divider },
  done: { flex: 1, backgroundColor: colors.brand },
});
