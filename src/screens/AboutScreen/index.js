import { version } from '../../../package.json';
import { Card, Page } from '../../components/controls/layout';
import { Txt } from '../../components/controls/Txt';
import { MESSAGES } from '../../constants/messages';

export function AboutScreen() {
  return (
    <Page>
      <Card>
        <Txt role="heading" aria-level={2} variant="title">
          Sneaker Design
        </Txt>
        <Txt tone="muted">Version {version}</Txt>
        <Txt>{MESSAGES.noAffiliation} Its shoes, materials and patterns are original.</Txt>
        <Txt>
          There is no account and no server, and the app sends your designs nowhere unless you share them. They are kept
          on this device, and in its own backup, such as iCloud or Google, if that is on. To be sure of keeping one,
          export its .kicks file.
        </Txt>
        <Txt variant="small" tone="muted">
          Set in Inter, IBM Plex Mono and Alfa Slab One, under the SIL Open Font License, and Yellowtail, under the
          Apache License 2.0.
        </Txt>
      </Card>
    </Page>
  );
}
