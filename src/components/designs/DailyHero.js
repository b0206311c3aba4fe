import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { findSilhouette } from '../../catalog/silhouettes';
import { space } from '../../constants/theme';
import { washOf } from '../../utils/color';
import { layout } from '../controls/layout';
import { Txt } from '../controls/Txt';
import { ShoePicture } from './ShoePicture';

/** Today's shoe on a gradient of its own palette, with `children` beneath. */
export function DailyHero({ daily, shoe, children }) {
  const gradient = [4, 0, 2].map((index) => washOf(daily.palette[index].hex));
  return (
    <View style={layout.card}>
      <LinearGradient colors={gradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }}>
        <View style={styles.titles}>
          <Txt variant="label">Today’s shoe · {findSilhouette(shoe.silhouetteId).name}</Txt>
          <Txt role="heading" aria-level={2} variant="display">
            {daily.name}
          </Txt>
        </View>
        <ShoePicture testID="daily-shoe" design={shoe} label={`Today’s shoe, ${daily.name}`} />
      </LinearGradient>
      <View style={layout.padded}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ titles: { padding: space.lg, paddingBottom: 0 } });
