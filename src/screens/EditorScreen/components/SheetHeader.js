import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/controls/Button';
import { layout, Row } from '../../../components/controls/layout';
import { Txt } from '../../../components/controls/Txt';
import { BAR_FONT_SCALE, space } from '../../../constants/theme';

const DONE = { icon: 'check', tone: 'action', label: 'Done' };
const CANCEL = { icon: 'close', tone: 'muted', label: 'Close without changing' };

/** A sheet that `isLive` has made its changes already, so closing it is Done. */
export function SheetHeader({ title, isLive, onClose, children }) {
  return (
    <Row style={styles.header}>
      <Txt
        testID="sheet-title"
        role="heading"
        aria-level={2}
        variant="strong"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_FONT_SCALE}
        style={layout.fill}
      >
        {title}
      </Txt>
      {children}
      <IconButton testID="close-sheet" {...(isLive ? DONE : CANCEL)} onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({ header: { gap: space.xs, paddingLeft: space.md } });
