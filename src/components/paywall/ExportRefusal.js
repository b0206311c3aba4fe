import { FREE_EXPORTS_PER_DAY } from '../../constants/limits';
import { MESSAGES } from '../../constants/messages';
import { findExportKind } from '../../design/exportKinds';
import { itemNames } from '../../design/plan';
import { Button } from '../controls/Button';
import { UpgradeOffer } from './UpgradeOffer';
import { VideoOffer } from './VideoOffer';

function explain({ reason, itemIds, names, exportKind }) {
  if (reason === 'lockedView')
    return { title: MESSAGES.lockedViews, message: 'Design and export your shoe from every side.' };
  if (reason === 'exportCap') {
    return {
      title: 'No free exports left today',
      message: `The free plan exports ${FREE_EXPORTS_PER_DAY} pictures a day in 1080p. Pro has no limit and no watermark.`,
    };
  }
  if (reason === 'proItems') {
    const items = itemNames(itemIds);
    if (names) {
      return {
        title: 'Pro items are in this picture',
        message: `Leave out “${names.join('”, “')}”, with ${items}, or go Pro.`,
      };
    }
    return {
      title: 'This design uses Pro items',
      message: `Go Pro, or replace ${items} with the plain finish. Undo works only until you leave the Editor.`,
    };
  }
  return findExportKind(exportKind).offer;
}

/** Says why the plan refused an export, and offers each way round it. */
export function ExportRefusal({ refusal, onReplace, onWatch, onClose }) {
  // A video earns a picture, which is no help to someone who wants a document.
  const videoHelps = Boolean(findExportKind(refusal.exportKind)?.size) && refusal.reason !== 'lockedView';
  const replace = (onCopy) => () => {
    onClose();
    onReplace({ itemIds: refusal.itemIds, onCopy });
  };
  return (
    <UpgradeOffer {...explain(refusal)} onClose={onClose}>
      {refusal.itemIds && onReplace && (
        <>
          <Button
            testID="replace-on-copy"
            kind="secondary"
            icon="content-copy"
            title="Replace on a copy"
            onPress={replace(true)}
          />
          <Button
            testID="replace-items"
            kind="secondary"
            icon="swap-horizontal"
            title="Replace"
            onPress={replace(false)}
          />
        </>
      )}
      {videoHelps && <VideoOffer title="Watch video for a 4K" onWatch={onWatch} onClose={onClose} />}
    </UpgradeOffer>
  );
}
