import { Image, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Card, layout } from '../../../components/controls/layout';
import { Txt } from '../../../components/controls/Txt';
import { ShoePicture } from '../../../components/designs/ShoePicture';
import { Delivery } from '../../../components/sharing/Delivery';
import { colors } from '../../../constants/theme';
import { deliverExport } from '../../../store/sharing/exportThunks';
import { SheetPreview } from './SheetPreview';

const PICTURE_BUTTONS = {
  share: { testID: 'export-share', kind: 'secondary', title: 'Share' },
  photos: { testID: 'export-save', title: 'Save', label: 'Save to photos' },
};
const DOCUMENT_BUTTONS = { share: { testID: 'export-save', icon: 'tray-arrow-up', title: 'Save or share' } };

export function ExportResult({ design, kind, file, note, onDone }) {
  const aspect = file.size && file.size.width / file.size.height;
  const DocumentPreview = kind.content === 'specSheet' ? SheetPreview : ShoePicture;
  return (
    <>
      <View testID="export-result" style={[layout.card, styles.picture, aspect < 1 && styles.tall]}>
        {aspect ? (
          <Image source={{ uri: file.uri }} alt={kind.title} style={{ aspectRatio: aspect }} />
        ) : (
          <DocumentPreview design={design} />
        )}
      </View>
      <Card>
        <View>
          <Txt variant="label">{file.name}</Txt>
          {note && (
            <Txt variant="label" tone="action">
              {note}
            </Txt>
          )}
        </View>
        <Delivery
          send={(destination) => deliverExport(file, destination)}
          buttons={aspect ? PICTURE_BUTTONS : DOCUMENT_BUTTONS}
        />
      </Card>
      <Button testID="export-done" kind="quiet" title="Export something else" onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  picture: { backgroundColor: colors.stage },
  tall: { width: '76%', maxWidth: 320, alignSelf: 'center' },
});
