import { useCallback } from 'react';
import { ActivityIndicator } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { layout } from '../../components/controls/layout';
import { colors } from '../../constants/theme';
import { EXPORT_KINDS, lineupOf } from '../../design/exportKinds';
import { useResolved } from '../../hooks/useResolved';
import { loadDesign } from '../../store/library/libraryThunks';
import { selectDesign } from '../../store/openDesign/designSlice';
import { replaceItems } from '../../store/plan/replaceThunks';
import { Exporter } from './components/Exporter';

const SHOTS = EXPORT_KINDS.filter(({ content }) => content === 'shot');

export function ExportScreen() {
  const dispatch = useDispatch();
  const design = useSelector(selectDesign);
  const view = useSelector((state) => state.tools.view);
  return (
    <Exporter
      design={design}
      kinds={EXPORT_KINDS}
      firstView={view}
      onReplace={(replacement) => dispatch(replaceItems(replacement))}
    />
  );
}

/** The same screen, for the designs that were chosen in the Gallery. */
export function LineupExportScreen({ route, navigation }) {
  const dispatch = useDispatch();
  const { ids } = route.params;
  const load = useCallback(
    async (signal) => {
      const designs = await Promise.all(ids.map((id) => dispatch(loadDesign(id))));
      if (designs.every(Boolean)) return lineupOf(designs);
      return void (signal.aborted || navigation.goBack());
    },
    [dispatch, navigation, ids],
  );
  const lineup = useResolved(load);
  if (!lineup) return <ActivityIndicator aria-label="Loading" color={colors.brand} style={layout.fill} />;
  return <Exporter design={lineup} kinds={SHOTS} firstView="side" />;
}
