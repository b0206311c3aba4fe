import { FREE_EXPORTS_PER_DAY } from '../../constants/limits';
import { findExportKind } from '../../design/exportKinds';
import { findItem } from '../../design/plan';
import { Button } from '../controls/Button';
import { UpgradeOffer } from './UpgradeOffer';

function explain({ reason, itemIds, exportKind }) {
  if (reason === 'exportCap') {
    return {
      title: 'No free exports left today',
      message: `The free plan has ${FREE_EXPORTS_PER_DAY} 1080p exports a day. Pro has no limit and no watermark.`,
    };
  }
  if (reason === 'proItems') {
    const names = itemIds.map((id) => findItem(id).name).join(', ');
    return {
      title: 'This design uses Pro items',
      message: `To export it, replace ${names} with the plain finish, or go Pro. You can undo the replacement.`,
    };
  }
  return findExportKind(exportKind).offer;
}

/** Says why the plan refused an export, and offers each way round it. */
export function ExportRefusal({ refusal, onReplace, onWatch, onClose }) {
  // A video earns a picture, which is no help to someone who wants a document.
  const videoHelps = Boolean(findExportKind(refusal.exportKind).size);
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
      {refusal.itemIds && (
        <Button testID="replace-items" kind="secondary" icon="swap-horizontal" title="Replace" onPress={replace} />
      )}
    </UpgradeOffer>
  );
}
