import { BACKUP_BYTES } from '../../constants/limits';
import { BACKUP_LIMIT, writeBackupEntry, writeBackupHeading } from '../../design/formats/backup';
import { KICKS_MIME_TYPE } from '../../design/formats/kicks';
import { itemsOnTrial } from '../../design/plan';
import { delay } from '../../utils/async';
import { localDate } from '../../utils/dates';
import { LINE_END } from '../../utils/lines';
import { counted } from '../../utils/text';
import { deliverExport } from '../sharing/exportThunks';
import { runTask } from './taskThunks';

// iOS won't present the share sheet while the menu is leaving or the progress dialog arriving.
const DIALOG_SETTLES = 400;

const failure = (line) => ({ title: 'Couldn’t back up', lines: [line] });

/** Resolves to the tally, which `isCut` if the user cancelled or the file grew too large. */
const writeDesigns =
  (writer, goOn) =>
  async (_dispatch, getState, { database }) => {
    const { drafts, plan } = getState();
    const ids = new Set([...(await database.designs.ids()), ...Object.keys(drafts)]);
    const tally = { written: 0, unreadable: 0, bytes: 0 };
    function writeLine(bytes) {
      writer.append(bytes);
      writer.append(LINE_END);
      tally.bytes += bytes.length + LINE_END.length;
    }

    writeLine(writeBackupHeading(ids.size));
    for (const id of ids) {
      const design = drafts[id]?.design ?? (await database.designs.load(id).catch(() => null));
      if (design) writeLine(writeBackupEntry(design, itemsOnTrial(plan, design)));
      tally[design ? 'written' : 'unreadable']++;
      if (tally.bytes > BACKUP_BYTES || !(await goOn(tally.written + tally.unreadable, ids.size)))
        return { ...tally, isCut: true };
    }
    return tally;
  };

/** Every design, saved or not, in one file, to the share sheet. */
export const backUpAll =
  () =>
  (dispatch, _getState, { sender, notices }) => {
    const file = { name: `Sneaker-Design-backup-${localDate()}.kicks`, mimeType: KICKS_MIME_TYPE };
    let writer;

    async function backUp(goOn) {
      writer = sender.writeInParts(file.name, file.mimeType);
      const [{ written, unreadable, bytes, isCut }] = await Promise.all([
        dispatch(writeDesigns(writer, goOn)),
        delay(DIALOG_SETTLES),
      ]);
      if (isCut || !(await goOn(written, written))) {
        writer.discard();
        return bytes > BACKUP_BYTES
          ? failure(
              `A backup holds ${BACKUP_LIMIT}. Export your largest designs as .kicks files, and delete them here.`,
            )
          : null;
      }
      if ((await dispatch(deliverExport({ ...file, uri: await writer.finish() }, 'share'))) !== 'delivered')
        return null;
      const title = `Backup made: ${counted(written, 'design')}`;
      if (unreadable > 0) return { title, lines: [`It lacks ${counted(unreadable, 'design')} that couldn’t be read.`] };
      notices.success(title);
      return null;
    }

    function giveUp(error) {
      writer?.discard();
      return error.problem === 'damaged' ? { offersRescue: true } : failure('Free up space and try again.');
    }

    return dispatch(runTask({ title: 'Backing up…', canStop: true }, (goOn) => backUp(goOn).catch(giveUp)));
  };
