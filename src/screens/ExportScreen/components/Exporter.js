import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Page } from '../../../components/controls/layout';
import { ExportRefusal } from '../../../components/paywall/ExportRefusal';
import { FREE_EXPORTS_PER_DAY } from '../../../constants/limits';
import { MESSAGES } from '../../../constants/messages';
import { space } from '../../../constants/theme';
import { findExportKind, sizeOf } from '../../../design/exportKinds';
import { decide, exportsLeft } from '../../../design/plan';
import { useExport } from '../useExport';
import { ExportOption } from './ExportOption';
import { ExportResult } from './ExportResult';
import { LookChooser } from './LookChooser';

function noteFor({ free }, plan) {
  if (plan.isPro) return null;
  if (free?.cost === 'reward' && plan.quota.hasRewardExport) return 'Reward ready';
  return free?.cost === 'freeExport' ? `${exportsLeft(plan)} of ${FREE_EXPORTS_PER_DAY} left` : null;
}

function detailFor(kind, look, design) {
  const size = sizeOf(kind, look);
  const detail = [size && `${size.width} × ${size.height}`, kind.detail].filter(Boolean).join(', ');
  return kind.content === 'storyCard' && design.strokes.length > 0 ? `${detail}. ${MESSAGES.strokesStay}` : detail;
}

/** Offers these `kinds` of export for a design or a lineup, and shows the result. */
export function Exporter({ design, kinds, firstView, onReplace }) {
  const { plan, look, file, refusal, running, changeLook, start, watchVideo, show, dismiss } = useExport(
    design,
    firstView,
  );
  const lastCounted = useSelector((state) => state.exports.lastCounted);

  if (file) {
    const kind = findExportKind(file.kindId);
    return (
      <Page key="result">
        <ExportResult design={design} kind={kind} file={file} note={noteFor(kind, plan)} onDone={dismiss} />
      </Page>
    );
  }

  return (
    <Page>
      <LookChooser design={design} look={look} watermark={!plan.isPro} onChange={changeLook} />
      <View style={styles.options}>
        {lastCounted && (
          <ExportOption
            option={{ id: 'again', icon: 'history', title: 'Send again', detail: lastCounted.name }}
            note="Free"
            onStart={() => show(lastCounted)}
          />
        )}
        {kinds.map((kind) => (
          <ExportOption
            key={kind.id}
            option={{ ...kind, detail: detailFor(kind, look, design) }}
            note={noteFor(kind, plan)}
            isLocked={decide(plan, { exportKind: kind.id, design }).reason === 'needsPro'}
            isRunning={running === kind.id}
            onStart={start}
          />
        ))}
      </View>
      {refusal && <ExportRefusal refusal={refusal} onReplace={onReplace} onWatch={watchVideo} onClose={dismiss} />}
    </Page>
  );
}

const styles = StyleSheet.create({ options: { gap: space.sm } });
