import { StyleSheet } from 'react-native';
import { CELL_MARGIN } from '../../components/designs/DesignCard';

export const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_MARGIN },
});
