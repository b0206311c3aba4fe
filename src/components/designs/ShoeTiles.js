import { StyleSheet, View } from 'react-native';
import { SILHOUETTES } from '../../catalog/silhouettes';
import { colors, radius, space } from '../../constants/theme';
import { completePanels } from '../../design/design';
import { layout } from '../controls/layout';
import { Touchable } from '../controls/Touchable';
import { Txt } from '../controls/Txt';
import { ShoePicture } from './ShoePicture';

const BLANKS = SILHOUETTES.map(({ id, name }) => ({ name, silhouetteId: id, panels: completePanels(id) }));

export function ShoeTiles({ testIDPrefix, onPick }) {
  return (
    <View style={styles.row}>
      {BLANKS.map((blank) => (
        <Touchable
          key={blank.silhouetteId}
          testID={`${testIDPrefix}-${blank.silhouetteId}`}
          label={`New ${blank.name}`}
          onPress={() => onPick(blank.silhouetteId)}
          style={[layout.card, styles.tile]}
        >
          <View style={styles.stage}>
            <ShoePicture design={blank} />
          </View>
          <Txt variant="tag" center style={styles.name}>
            {blank.name}
          </Txt>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  tile: { flex: 1, borderRadius: radius.tile },
  stage: { backgroundColor: colors.stage, paddingTop: space.md, paddingBottom: space.xs },
  name: { paddingHorizontal: space.xs, paddingVertical: space.sm + 2, fontSize: 12 },
});
