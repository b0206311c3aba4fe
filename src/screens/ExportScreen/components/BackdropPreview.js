import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/controls/Chip';
import { layout, Row } from '../../../components/controls/layout';
import { ShoePicture } from '../../../components/designs/ShoePicture';
import { space } from '../../../constants/theme';
import { BACKDROP_NAMES, backdropFor } from '../../../design/backdrops';

export function BackdropPreview({ design, backdrop, onChoose }) {
  const { glow, edge } = backdropFor(backdrop, design);
  return (
    <View style={layout.card}>
      <LinearGradient colors={[edge, glow, glow]} style={styles.stage}>
        <ShoePicture design={design} label={design.name} />
      </LinearGradient>
      <Row role="radiogroup" aria-label="Backdrop" style={[layout.wrap, styles.choices]}>
        {Object.entries(BACKDROP_NAMES).map(([id, title]) => (
          <Chip
            key={id}
            role="radio"
            testID={`backdrop-${id}`}
            title={title}
            dot={backdropFor(id, design).edge}
            selected={id === backdrop}
            onPress={() => onChoose(id)}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  choices: { justifyContent: 'center', padding: space.xs },
});
