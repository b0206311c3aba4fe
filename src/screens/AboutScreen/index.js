import { version } from '../../../package.json';
import { Card, Page } from '../../components/layout';
import { Txt } from '../../components/Txt';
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
          Your designs stay on this device unless you share or export them. There is no account and no server, so export
          a .kicks file to back one up.
        </Txt>
        <Txt variant="small" tone="muted">
          Set in Inter and IBM Plex Mono, under the SIL Open Font License.
        </Txt>
      </Card>
    </Page>
  );
}
