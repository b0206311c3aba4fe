import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ErrorText, Field } from '../../components/controls/Field';
import { Card, layout, Page, Row } from '../../components/controls/layout';
import { Txt } from '../../components/controls/Txt';
import { PermissionHelp } from '../../components/sharing/PermissionHelp';
import { fonts } from '../../constants/theme';
import { useImport } from './useImport';

const Hint = (props) => <Txt variant="small" tone="muted" {...props} />;

export function ImportScreen({ navigation }) {
  const { text, errors, running, type, paste, submit, chooseFile, choosePicture, takePhoto } = useImport(navigation);
  return (
    <Page>
      <Card>
        <Hint>A QR on a friend’s screen, a story card or a screenshot is read right here on your device.</Hint>
        <Row style={layout.wrap}>
          <Button
            testID="import-camera"
            kind="secondary"
            icon="camera-outline"
            title="Take a photo"
            busy={running === 'camera'}
            onPress={takePhoto}
            style={layout.grow}
          />
          <Button
            testID="import-picture"
            kind="secondary"
            icon="image-outline"
            title="Picture"
            label="Import from a picture"
            busy={running === 'picture'}
            onPress={choosePicture}
            style={layout.grow}
          />
        </Row>
        <ErrorText>{errors.camera ?? errors.picture}</ErrorText>
        <PermissionHelp permission="camera" denial={errors.denial} onRetry={takePhoto} />
      </Card>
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
      <Card>
        <Hint>A .kicks file holds a whole design, brushwork included, or a backup of many.</Hint>
        <Button
          testID="import-file"
          kind="secondary"
          icon="file-outline"
          title="Open .kicks files"
          busy={running === 'file'}
          onPress={chooseFile}
        />
        <ErrorText>{errors.file}</ErrorText>
      </Card>
      <Hint center>An import never changes the designs that you have.</Hint>
    </Page>
  );
}

const styles = StyleSheet.create({
  code: { height: 120, fontFamily: fonts.mono, fontSize: 13, textAlignVertical: 'top' },
});
