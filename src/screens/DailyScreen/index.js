import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { SILHOUETTES } from '../../catalog/silhouettes';
import { Button, IconButton } from '../../components/controls/Button';
import { Chip } from '../../components/controls/Chip';
import { Card, layout, Page, Row } from '../../components/controls/layout';
import { DailyHero } from '../../components/designs/DailyHero';
import { space } from '../../constants/theme';
import { useDaily, useDailyShoe } from '../../hooks/useDaily';
import { useEditorLauncher } from '../../hooks/useEditorLauncher';
import { startDesign } from '../../store/library/libraryThunks';
import { copyText } from '../../store/sharing/textThunks';
import { PaletteColor } from './components/PaletteColor';

function Inspiration({ daily }) {
  const dispatch = useDispatch();
  const launch = useEditorLauncher();
  const [shuffle, setShuffle] = useState(0);
  const [silhouetteId, setSilhouetteId] = useState(daily.silhouetteId);
  const shoe = useDailyShoe(daily, { silhouetteId, shuffle });

  return (
    <Page>
      <DailyHero daily={daily} shoe={shoe}>
        <Row role="radiogroup" aria-label="Shoe" style={[layout.wrap, styles.shoes]}>
          {SILHOUETTES.map(({ id, name, shortName }) => (
            <Chip
              key={id}
              role="radio"
              testID={`daily-${id}`}
              title={shortName}
              label={name}
              selected={id === silhouetteId}
              onPress={() => setSilhouetteId(id)}
            />
          ))}
        </Row>
        <Row style={layout.wrap}>
          <IconButton
            repeats
            icon="chevron-left"
            label="Last layout"
            disabled={shuffle === 0}
            onPress={() => setShuffle(shuffle - 1)}
          />
          <Button
            kind="secondary"
            icon="shuffle-variant"
            title="Shuffle"
            repeats
            onPress={() => setShuffle(shuffle + 1)}
            style={layout.grow}
          />
          <Button
            testID="start-daily"
            title="Start from this"
            onPress={() => launch(startDesign, shoe)}
            style={layout.grow}
          />
        </Row>
      </DailyHero>
      <Card>
        <View>
          {daily.palette.map(({ hex, role, name }) => (
            <PaletteColor
              key={role + hex}
              hex={hex}
              name={name}
              onCopy={() => dispatch(copyText(hex, `${hex} copied`))}
            />
          ))}
        </View>
      </Card>
    </Page>
  );
}

export function DailyScreen() {
  const daily = useDaily();
  return daily && <Inspiration key={daily.date} daily={daily} />;
}

const styles = StyleSheet.create({ shoes: { justifyContent: 'center', marginVertical: -space.xs } });
