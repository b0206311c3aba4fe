import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows } from '../../../constants/theme';
import { useBackButton } from '../useBackButton';

const TIMING = { duration: 200 };

const Grip = () => (
  <View style={styles.grip}>
    <View style={styles.gripBar} />
  </View>
);

const Background = ({ style }) => <View style={[style, styles.background]} />;

/** Always mounted and opened by hand, since a sheet that mounts during heavy work can stay invisible on Android. */
export function Sheet({ isOpen, height, onClose, children }) {
  const sheet = useRef(null);
  const { top, bottom } = useSafeAreaInsets();
  const snapPoints = useMemo(() => [height], [height]);
  useBackButton(isOpen ? onClose : null);

  useEffect(() => {
    if (isOpen) return sheet.current.snapToIndex(0);
    Keyboard.dismiss();
    sheet.current.forceClose();
  }, [isOpen]);

  return (
    <BottomSheet
      ref={sheet}
      index={-1}
      snapPoints={snapPoints}
      topInset={top}
      animationConfigs={TIMING}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
      enablePanDownToClose
      keyboardBlurBehavior="restore"
      handleComponent={Grip}
      backgroundComponent={Background}
      backgroundStyle={isOpen ? shadows.floating : undefined}
      onClose={onClose}
    >
      <View style={[styles.content, { paddingBottom: bottom }]}>{children}</View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
  },
  grip: { height: 20, alignItems: 'center', justifyContent: 'center' },
  gripBar: { width: 36, height: 4, borderRadius: radius.pill, backgroundColor: colors.outline },
  content: { flex: 1, width: '100%', maxWidth: 640, alignSelf: 'center' },
});
