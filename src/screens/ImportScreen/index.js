import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ErrorText, Field } from '../../components/controls/Field';
import { Card, layout, Page, Row } from '../../components/controls/layout';
import { Txt } from '../../components/controls/Txt';
import { fonts } from '../../constants/theme';
import { useImport } from './useImport';

function Source({ hint, error, ...button }) {
  return (
    <Card>
      <Txt variant="small" tone="muted">
        {hint}
      </Txt>
      <Button kind="secondary" {...button} />
      <ErrorText>{error}</ErrorText>
    </Card>
  );
}

export function ImportScreen({ navigation }) {
  const { text, errors, running, type, paste, submit, chooseFile, choosePicture } = useImport(navigation);
  return (
    <Page>
      <Card>
        <Field
          testID="import-text"
          label="Colorway code"
          placeholder="CW1-…"
          multiline
          autoCapitalize="none"
          value={text}
          error={errors.code}
          onChangeText={type}
          style={styles.code}
        />
        <Row style={layout.wrap}>
          <Button
            testID="import-paste"
            kind="secondary"
            icon="content-paste"
            title="Paste"
            onPress={paste}
            style={layout.grow}
          />
          <Button
            testID="import-submit"
            title="Import"
            busy={running === 'code'}
            onPress={submit}
            style={layout.grow}
          />
        </Row>
      </Card>
      <Source
        testID="import-picture"
        icon="image-outline"
        title="Import from a picture"
        hint="Saved a story card, or a screenshot of a QR? It is read right here on your device."
        busy={running === 'picture'}
        error={errors.picture}
        onPress={choosePicture}
      />
      <Source
        testID="import-file"
        icon="file-outline"
        title="Open .kicks files"
        hint="A .kicks file holds a whole design, brushwork included, or a backup of many."
        busy={running === 'file'}
        error={errors.file}
        onPress={chooseFile}
      />
      <Txt variant="small" tone="muted" center>
        An import never changes the designs that you have.
      </Txt>
    </Page>
  );
}

const styles = StyleSheet.create({
  code: { height: 120, fontFamily: fonts.mono, fontSize: 13, textAlignVertical: 'top' },
});
