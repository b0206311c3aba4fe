import { StyleSheet } from 'react-native';
import { CELL_MARGIN } from '../../components/designs/DesignCard';
import { space } from '../../constants/theme';

export const styles = StyleSheet.create({
  headerEnd: { marginRight: -space.md },
  controls: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  search: { flex: 1, minWidth: 0 },
  grid: { flexGrow: 1, paddingHorizontal: space.lg - CELL_MARGIN, paddingBottom: space.lg },
});
