import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows } from '../../../constants/theme';
import { useBackButton } from '../../../hooks/useBackButton';

const TIMING = { duration: 200 };
const NUDGE_INTERVAL = 500;

const Grip = () => (
  <View style={styles.grip}>
    <View style={styles.gripBar} />
  </View>
);

const Background = ({ style }) => <View style={[style, styles.background]} />;

/** Open for as long as it is mounted: the library's own open and close calls are dropped when they overlap. */
export function Sheet({ height, onClose, children }) {
  const sheet = useRef(null);
  const { top, bottom } = useSafeAreaInsets();
  const snapPoints = useMemo(() => [height], [height]);
  const [hasOpened, setHasOpened] = useState(false);
  const [dismissals, setDismissals] = useState(0);
  useBackButton(onClose);

  // If that only returns to other contents, they slide up afresh.
  function dismiss() {
    setDismissals(dismissals + 1);
    onClose();
  }

  // On Android, a sheet that mounts during heavy work can stay invisible until it is told to open.
  useEffect(() => {
    if (hasOpened) return undefined;
    const timer = setInterval(() => sheet.current.snapToIndex(0), NUDGE_INTERVAL);
    return () => clearInterval(timer);
  }, [hasOpened]);

  return (
    <BottomSheet
      key={dismissals}
      ref={sheet}
      snapPoints={snapPoints}
      topInset={top}
      animationConfigs={TIMING}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      enablePanDownToClose
      keyboardBlurBehavior="restore"
      handleComponent={Grip}
      backgroundComponent={Background}
      onChange={(index) => setHasOpened(index === 0)}
      onClose={dismiss}
    >
      <View style={[styles.content, !hasOpened && styles.sliding, { paddingBottom: bottom }]}>{children}</View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    ...shadows.floating,
  },
  grip: { height: 20, alignItems: 'center', justifyContent: 'center' },
  gripBar: { width: 36, height: 4, borderRadius: radius.pill, backgroundColor: colors.outline },
  content: { flex: 1, width: '100%', maxWidth: 640, alignSelf: 'center' },
  // In a browser the slide can stall and then jump, so that a tap would land on another control.
  sliding: Platform.select({ web: { pointerEvents: 'none' }, default: {} }),
});
