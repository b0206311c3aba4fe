import { FREE_EXPORTS_PER_DAY } from '../../constants/limits';
import { MESSAGES } from '../../constants/messages';
import { findExportKind } from '../../design/exportKinds';
import { findItem } from '../../design/plan';
import { Button } from '../controls/Button';
import { UpgradeOffer } from './UpgradeOffer';

function explain({ reason, itemIds, names, exportKind }) {
  if (reason === 'lockedView')
    return { title: MESSAGES.lockedViews, message: 'Design and export your shoe from every side.' };
  if (reason === 'exportCap') {
    return {
      title: 'No free exports left today',
      message: `The free plan has ${FREE_EXPORTS_PER_DAY} 1080p exports a day. Pro has no limit and no watermark.`,
    };
  }
  if (reason === 'proItems') {
    const items = itemIds.map((id) => findItem(id).name).join(', ');
    if (names) {
      return {
        title: 'Pro items are in this picture',
        message: `Leave out “${names.join('”, “')}”, with ${items}, or go Pro.`,
      };
    }
    return {
      title: 'This design uses Pro items',
      message: `To export it, replace ${items} with the plain finish, or go Pro. You can undo the replacement.`,
    };
  }
  return findExportKind(exportKind).offer;
}

/** Says why the plan refused an export, and offers each way round it. */
export function ExportRefusal({ refusal, onReplace, onWatch, onClose }) {
  // A video earns a picture, which is no help to someone who wants a document.
  const videoHelps = Boolean(findExportKind(refusal.exportKind)?.size) && refusal.reason !== 'lockedView';
  const replace = () => {
    onClose();
    onReplace(refusal.itemIds);
  };
  return (
    <UpgradeOffer
      {...explain(refusal)}
      watchTitle="Watch video for one 4K export"
      onWatch={videoHelps && onWatch}
      onClose={onClose}
    >
      {refusal.itemIds && onReplace && (
        <Button testID="replace-items" kind="secondary" icon="swap-horizontal" title="Replace" onPress={replace} />
      )}
    </UpgradeOffer>
  );
}
