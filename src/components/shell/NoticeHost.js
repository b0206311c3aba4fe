import { Platform, StyleSheet, View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, radius, space } from '../../constants/theme';
import { Txt } from '../controls/Txt';

// The library's fade insists on it, and warns in a browser.
const HAS_NATIVE_DRIVER = Platform.OS !== 'web';

const Notice = ({ message }) => (
  <View style={[styles.notice, { backgroundColor: message.backgroundColor }]}>
    <Txt role="alert" variant="label" tone="onAccent">
      {message.message}
    </Txt>
  </View>
);

/** Notices hang below the header and the Editor's bar, and let touches through. */
export function NoticeHost() {
  const { top } = useSafeAreaInsets();
  return (
    <FlashMessage
      position={{ top: top + 112, left: space.lg, right: space.lg }}
      MessageComponent={Notice}
      animated={HAS_NATIVE_DRIVER}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'center',
    maxWidth: CONTENT_WIDTH,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.tile,
    pointerEvents: 'none',
  },
});
