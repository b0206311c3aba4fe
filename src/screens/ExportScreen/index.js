import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Page } from '../../components/controls/layout';
import { ExportRefusal } from '../../components/paywall/ExportRefusal';
import { FREE_EXPORTS_PER_DAY } from '../../constants/limits';
import { space } from '../../constants/theme';
import { EXPORT_KINDS, findExportKind } from '../../design/exportKinds';
import { decide, exportsLeft } from '../../design/plan';
import { selectPlan } from '../../store/plan/planSlice';
import { replaceItems } from '../../store/sharing/exportThunks';
import { BackdropPreview } from './components/BackdropPreview';
import { ExportOption } from './components/ExportOption';
import { ExportResult } from './components/ExportResult';
import { useExport } from './useExport';

function noteFor({ free }, plan) {
  if (plan.isPro) return null;
  if (free?.cost === 'reward' && plan.quota.hasRewardExport) return 'Reward ready';
  return free?.cost === 'freeExport' ? `${exportsLeft(plan)} of ${FREE_EXPORTS_PER_DAY} left` : null;
}

export function ExportScreen() {
  const dispatch = useDispatch();
  const plan = useSelector(selectPlan);
  const { design, backdrop, outcome, running, setBackdrop, start, deliver, watchVideo, dismiss } = useExport();
  const { kind, file, status, refusal } = outcome;

  if (file) {
    const option = findExportKind(kind);
    return (
      <Page key="result">
        <ExportResult
          {...{ design, option, file, status, running }}
          note={noteFor(option, plan)}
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
        {EXPORT_KINDS.map((option) => (
          <ExportOption
            key={option.id}
            option={option}
            note={noteFor(option, plan)}
            isLocked={decide(plan, { exportKind: option.id, design }).reason === 'needsPro'}
            isRunning={running === option.id}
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
