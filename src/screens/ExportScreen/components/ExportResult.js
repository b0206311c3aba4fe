import { Image, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/controls/Button';
import { ErrorText } from '../../../components/controls/Field';
import { Card, layout, Row } from '../../../components/controls/layout';
import { Txt } from '../../../components/controls/Txt';
import { ShoePicture } from '../../../components/designs/ShoePicture';
import { colors } from '../../../constants/theme';
import { openPhoneSettings } from '../../../store/sharing/exportThunks';
import { PERMISSION_HELP } from '../constants';

export function ExportResult({ design, option: { title, size }, file, status, note, running, onDeliver, onDone }) {
  const dispatch = useDispatch();
  const aspect = size && size.width / size.height;
  const help = PERMISSION_HELP[status];
  const deliveryButton = (destination) => ({
    busy: running === destination,
    onPress: () => onDeliver(destination),
    style: layout.grow,
  });

  return (
    <>
      <View testID="export-result" style={[layout.card, styles.picture, aspect < 1 && styles.tall]}>
        {aspect ? (
          <Image source={{ uri: file.uri }} alt={title} style={{ aspectRatio: aspect }} />
        ) : (
          <ShoePicture design={design} />
        )}
      </View>
      <Card>
        <Row>
          <Txt variant="label" style={layout.fill}>
            {file.name}
          </Txt>
          {note && (
            <Txt variant="label" tone="action">
              {note}
            </Txt>
          )}
        </Row>
        {aspect ? (
          <Row style={layout.wrap}>
            <Button
              testID="export-share"
              kind="secondary"
              icon="share-variant-outline"
              title="Share"
              {...deliveryButton('share')}
            />
            <Button
              testID="export-save"
              icon="tray-arrow-down"
              title="Save"
              label="Save to photos"
              {...deliveryButton('photos')}
            />
          </Row>
        ) : (
          <Button testID="export-save" icon="tray-arrow-up" title="Save or share" {...deliveryButton('share')} />
        )}
        <ErrorText>{help?.message}</ErrorText>
        {help && (
          <Button
            kind="secondary"
            title={help.action}
            onPress={() => (status === 'retry' ? onDeliver('photos') : dispatch(openPhoneSettings()))}
          />
        )}
      </Card>
      <Button testID="export-done" kind="quiet" title="Export something else" onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  picture: { backgroundColor: colors.stage },
  tall: { width: '76%', maxWidth: 320, alignSelf: 'center' },
});
