import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/controls/Button';
import { Card, layout, Page, Row } from '../../components/controls/layout';
import { Txt } from '../../components/controls/Txt';
import { ShoePicture } from '../../components/designs/ShoePicture';
import { ExportRefusal } from '../../components/paywall/ExportRefusal';
import { Delivery } from '../../components/sharing/Delivery';
import { colors, space } from '../../constants/theme';
import { writeCode } from '../../design/formats/colorwayCode';
import { useResolved } from '../../hooks/useResolved';
import { useScreenTask } from '../../hooks/useScreenTask';
import { selectDesign } from '../../store/openDesign/designSlice';
import { replaceItems } from '../../store/plan/replaceThunks';
import { sendKicks, sendQr } from '../../store/sharing/exportThunks';
import { copyText, shareCode } from '../../store/sharing/textThunks';
import { CodeQr } from './components/CodeQr';

const QR_BUTTONS = {
  photos: { testID: 'save-qr', kind: 'secondary', title: 'Save QR' },
  share: { testID: 'send-qr', kind: 'secondary', icon: 'qrcode', title: 'Share QR' },
};

export function ShareScreen({ navigation }) {
  const dispatch = useDispatch();
  const design = useSelector(selectDesign);
  const code = useResolved(useCallback(() => writeCode(design), [design]));
  const { run, running } = useScreenTask();
  const [refusal, setRefusal] = useState(null);
  const sendFile = () => run(async (signal) => setRefusal(await dispatch(sendKicks(design, signal))), 'file');

  if (!code) return null;
  return (
    <Page>
      <View style={layout.card}>
        <Row style={styles.summary}>
          <View style={styles.shoe}>
            <ShoePicture design={{ silhouetteId: design.silhouetteId, panels: design.panels }} label={design.name} />
          </View>
          <Txt role="heading" aria-level={2} variant="heading" style={layout.fill}>
            {design.name}
          </Txt>
        </Row>
        <CodeQr code={code} />
      </View>

      <Row style={layout.wrap}>
        <Button
          testID="copy-code"
          icon="content-copy"
          title="Copy code"
          onPress={() => dispatch(copyText(code, 'Code copied'))}
          style={layout.grow}
        />
        <Button
          kind="secondary"
          icon="share-variant-outline"
          title="Share code"
          onPress={() => run(() => dispatch(shareCode(code)))}
          style={layout.grow}
        />
      </Row>
      <Delivery send={(destination, signal) => sendQr(design, destination, signal)} buttons={QR_BUTTONS} />

      {design.strokes.length > 0 && (
        <Card>
          <Txt variant="small">
            The code and QR leave out your brush and pencil strokes. A .kicks file has everything.
          </Txt>
          <Button
            testID="share-kicks"
            kind="secondary"
            icon="file-outline"
            title="Send .kicks file"
            busy={running === 'file'}
            onPress={sendFile}
          />
        </Card>
      )}

      <Card>
        <Txt variant="label">Colorway code</Txt>
        <Txt testID="share-code" selectable variant="mono" tone="muted" style={styles.code}>
          {code}
        </Txt>
      </Card>
      <Button kind="quiet" title="Import a code or file" onPress={() => navigation.navigate('Import')} />
      {refusal && (
        <ExportRefusal
          refusal={refusal}
          onReplace={(replacement) => dispatch(replaceItems(replacement))}
          onClose={() => setRefusal(null)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  summary: { padding: space.md, gap: space.md, backgroundColor: colors.stage },
  shoe: { width: '52%' },
  code: { fontSize: 11, lineHeight: 16 },
});
