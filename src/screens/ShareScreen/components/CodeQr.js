import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { modulesAcross, QR_LEVEL, QR_MARGIN } from '../../../design/formats/qr';

/** As wide as the card allows, since a long code makes a dense QR. */
export function CodeQr({ code }) {
  const [width, setWidth] = useState(0);
  const modules = useMemo(() => modulesAcross(code), [code]);
  return (
    <View
      accessible
      role="img"
      aria-label="QR of the colorway code"
      testID="share-qr"
      style={styles.box}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <QRCode value={code} ecl={QR_LEVEL} size={(width * modules) / (modules + 2 * QR_MARGIN)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: '100%',
    maxWidth: 440,
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
