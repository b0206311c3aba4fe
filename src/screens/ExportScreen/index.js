import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ExportRefusal } from '../../components/paywall/ExportRefusal';
import { Page } from '../../components/controls/layout';
import { FREE_EXPORTS_PER_DAY } from '../../constants/limits';
import { space } from '../../constants/theme';
import { decide, exportsLeft } from '../../design/plan';
import { replaceItems } from '../../store/sharing/exportThunks';
import { selectPlan } from '../../store/plan/planSlice';
import { BackdropPreview } from './components/BackdropPreview';
import { ExportOption } from './components/ExportOption';
import { ExportResult } from './components/ExportResult';
import { EXPORT_OPTIONS } from './constants';
import { useExport } from './useExport';

function noteFor(kind, plan) {
  if (plan.isPro) return null;
  if (kind === '4k' && plan.quota.hasRewardExport) return 'Reward ready';
  return kind === '1080p' ? `${exportsLeft(plan)} of ${FREE_EXPORTS_PER_DAY} left` : null;
}

export function ExportScreen() {
  const dispatch = useDispatch();
  const plan = useSelector(selectPlan);
  const { design, backdrop, outcome, running, setBackdrop, start, deliver, watchVideo, dismiss } = useExport();
  const { kind, file, status, refusal } = outcome;

  if (file) {
    const option = EXPORT_OPTIONS.find((candidate) => candidate.kind === kind);
    return (
      <Page key="result">
        <ExportResult
          {...{ design, option, file, status, running }}
          note={noteFor(kind, plan)}
          onDeliver={deliver}
          onDone={dismiss}
        />
      </Page>
    );
  }

  return (
    <Page>
      <BackdropPreview design={design} backdrop={backdrop} onChoose={setBackdrop} />
      <View style={styles.options}>
        {EXPORT_OPTIONS.map((option) => (
          <ExportOption
            key={option.kind}
            option={option}
            note={noteFor(option.kind, plan)}
            isLocked={decide(plan, { exportKind: option.kind, design }).reason === 'needsPro'}
            isRunning={running === option.kind}
            onStart={start}
          />
        ))}
      </View>
      {refusal && (
        <ExportRefusal
          refusal={refusal}
          onReplace={(ids) => dispatch(replaceItems(ids))}
          onWatch={watchVideo}
          onClose={dismiss}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ options: { gap: space.sm } });
