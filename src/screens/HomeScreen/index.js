import { useCallback } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { layout, Page, Row, Section } from '../../components/controls/layout';
import { Txt } from '../../components/controls/Txt';
import { DailyHero } from '../../components/designs/DailyHero';
import { DesignCard } from '../../components/designs/DesignCard';
import { ShoeTiles } from '../../components/designs/ShoeTiles';
import { MESSAGES } from '../../constants/messages';
import { useDaily, useDailyShoe } from '../../hooks/useDaily';
import { useDesignList } from '../../hooks/useDesignList';
import { useEditorLauncher } from '../../hooks/useEditorLauncher';
import { openDesign, startDesign } from '../../store/library/libraryThunks';
import { PaletteBand } from './components/PaletteBand';
import { styles } from './styles';

const RECENT_DESIGNS = 4;

export function HomeScreen({ navigation }) {
  const launch = useEditorLauncher();
  const open = useCallback((id) => launch(openDesign, id), [launch]);
  const daily = useDaily();
  const shoe = useDailyShoe(daily);
  const { designs, hasFailed } = useDesignList({ limit: RECENT_DESIGNS });
  const goTo = (screen) => () => navigation.navigate(screen);

  // Waiting the moment that the digest takes keeps the tiles from jumping under a finger.
  if (!daily) return null;
  return (
    <Page>
      <DailyHero daily={daily} shoe={shoe}>
        <Row style={layout.wrap}>
          <PaletteBand palette={daily.palette} onPress={goTo('Daily')} />
          <Button
            testID="use-daily"
            title="Use daily shoe"
            onPress={() => launch(startDesign, shoe)}
            style={layout.grow}
          />
        </Row>
      </DailyHero>

      <Section title="Start a design">
        <ShoeTiles testIDPrefix="new" onPick={(silhouetteId) => launch(startDesign, { silhouetteId })} />
      </Section>

      <Section title="Recent" action={<Button kind="quiet" title="Gallery" onPress={goTo('Gallery')} />}>
        {(hasFailed || designs?.length === 0) && (
          <Txt variant="small" tone="muted">
            {hasFailed ? MESSAGES.storageFailed : 'Pick a shoe above. Your designs save themselves and show up here.'}
          </Txt>
        )}
        <View style={styles.grid}>
          {designs?.map((summary) => (
            <DesignCard key={summary.id} testID="recent-item" summary={summary} onOpen={open} />
          ))}
        </View>
      </Section>

      <Button kind="quiet" icon="information-outline" title="About" onPress={goTo('About')} />
    </Page>
  );
}
