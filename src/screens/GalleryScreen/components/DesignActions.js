import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/controls/Button';
import { ActionMenu, Dialog } from '../../../components/controls/Dialog';
import { RenameDialog } from '../../../components/designs/RenameDialog';
import { ExportRefusal } from '../../../components/paywall/ExportRefusal';
import { useScreenTask } from '../../../hooks/useScreenTask';
import {
  deleteDesign,
  duplicateInGallery,
  loadDesign,
  openDesign,
  renameDesign,
} from '../../../store/library/libraryThunks';
import { openWithoutItems } from '../../../store/plan/replaceThunks';
import { sendKicks } from '../../../store/sharing/exportThunks';

/** The menu for `target`, a design's summary, and the dialogs that it leads to. */
export function DesignActions({ target, launch, onDuplicated, onClose }) {
  const dispatch = useDispatch();
  const { run } = useScreenTask();
  const [followUp, setFollowUp] = useState(null);
  const finish = () => setFollowUp(null);

  if (target) {
    const { id, name } = target;
    const exportKicks = async (signal) => {
      const design = await dispatch(loadDesign(id));
      const refusal = design && (await dispatch(sendKicks(design, signal)));
      if (refusal) setFollowUp({ id, refusal });
    };
    const actions = [
      { title: 'Open', icon: 'pencil-outline', onPress: () => launch(openDesign, id) },
      { title: 'Rename', icon: 'form-textbox', onPress: () => setFollowUp({ id, name, step: 'rename' }) },
      {
        title: 'Duplicate',
        icon: 'content-copy',
        onPress: async () => (await dispatch(duplicateInGallery(id))) && onDuplicated(),
      },
      { title: 'Export .kicks', icon: 'download', onPress: () => run(exportKicks) },
      {
        title: 'Delete',
        icon: 'trash-can-outline',
        tone: 'danger',
        onPress: () => setFollowUp({ id, name, step: 'delete' }),
      },
    ];
    return <ActionMenu title={name} actions={actions} onClose={onClose} />;
  }

  if (!followUp) return null;
  const { id, name, step, refusal } = followUp;
  if (refusal) {
    return (
      <ExportRefusal
        refusal={refusal}
        onReplace={(replacement) => launch(openWithoutItems, { id, ...replacement })}
        onClose={finish}
      />
    );
  }
  if (step === 'rename') {
    return <RenameDialog name={name} onRename={(next) => dispatch(renameDesign(id, next))} onClose={finish} />;
  }
  const confirm = () => {
    finish();
    dispatch(deleteDesign(id));
  };
  return (
    <Dialog
      title="Delete this design?"
      message={`“${name}” will be gone for good. This can’t be undone.`}
      onClose={finish}
    >
      <Button testID="confirm-delete" kind="danger" title="Delete" onPress={confirm} />
    </Dialog>
  );
}
