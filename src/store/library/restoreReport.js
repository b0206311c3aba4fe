import { counted } from '../../utils/text';

const PROBLEMS_NAMED = 3;

const ENDINGS = {
  cancelled: 'You cancelled before the end.',
  failed: 'The rest couldn’t be saved. Free up space and import again.',
};

/** `ending` is 'finished', 'cancelled' or 'failed'. */
export function restoreReport({ total, done, added, present, problems, notices }, ending) {
  const isCutShort = ending === 'finished' && done < total;
  const lines = [
    ENDINGS[ending],
    present > 0 && `${counted(present, 'design')} ${present === 1 ? 'was' : 'were'} already here.`,
    isCutShort && `The backup is incomplete: it lacks ${counted(total - done, 'design')}.`,
    ...[...notices].map((notice) => `${notice}.`),
    problems.length > 0 && `${problems.length.toLocaleString()} couldn’t be read:`,
    ...problems.slice(0, PROBLEMS_NAMED),
    problems.length > PROBLEMS_NAMED && '…',
  ];
  return { title: added > 0 ? `${counted(added, 'design')} added` : 'No designs added', lines: lines.filter(Boolean) };
}
