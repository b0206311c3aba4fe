import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/controls/Button';
import { Card, layout, Page, Row } from '../../components/controls/layout';
import { DailyHero } from '../../components/designs/DailyHero';
import { useDaily, useDailyShoe } from '../../hooks/useDaily';
import { useEditorLauncher } from '../../hooks/useEditorLauncher';
import { startDesign } from '../../store/library/libraryThunks';
import { copyText } from '../../store/sharing/textThunks';
import { PaletteColor } from './components/PaletteColor';

function Inspiration({ daily }) {
  const dispatch = useDispatch();
  const launch = useEditorLauncher();
  const [shuffle, setShuffle] = useState(0);
  const shoe = useDailyShoe(daily, shuffle);

  return (
    <Page>
      <DailyHero daily={daily} shoe={shoe}>
        <Row style={layout.wrap}>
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
            onPress={() => launch(startDesign(shoe))}
            style={layout.grow}
          />
        </Row>
      </DailyHero>
      <Card>
        <View>
          {daily.palette.map(({ hex, role }) => (
            <PaletteColor
              key={role + hex}
              hex={hex}
              role={role}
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
