import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { colors, space, TOUCH_TARGET } from '../../constants/theme';
import { useThumbnail } from '../../hooks/useThumbnail';
import { PICTURE_ASPECT } from '../../rendering/shoePicture';
import { selectToday } from '../../store/plan/planSlice';
import { formatMoment } from '../../utils/dates';
import { IconButton } from '../controls/Button';
import { layout } from '../controls/layout';
import { Touchable } from '../controls/Touchable';
import { Txt } from '../controls/Txt';
import { ShoePicture } from './ShoePicture';

function Thumbnail({ summary }) {
  const uri = useThumbnail(summary);
  return (
    <View style={styles.thumbnail}>
      {uri && <Image source={{ uri }} alt="" aria-hidden fadeDuration={0} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

/**
 * One cell of a grid of designs. With `onMenu`, it has a button for the design's actions. While designs are being
 * chosen it has a `letter`, which is empty unless this is one of them.
 */
export const DesignCard = memo(function DesignCard({ summary, columns = 2, testID, letter, onOpen, onMenu }) {
  const { id, name, updatedAt, unsaved } = summary;
  const today = useSelector(selectToday);
  const isChoice = letter !== undefined;
  const status = unsaved ? 'Not saved' : formatMoment(updatedAt, today);
  return (
    <View style={[styles.cell, { width: `${100 / columns}%` }]}>
      <View style={[layout.card, layout.grow]}>
        <Touchable
          testID={testID}
          label={`${name}, ${status}`}
          selected={isChoice ? letter !== '' : undefined}
          onPress={() => onOpen(id)}
          style={layout.grow}
        >
          <View style={styles.stage}>
            {unsaved ? <ShoePicture design={unsaved} /> : <Thumbnail summary={summary} />}
          </View>
          <View style={[styles.caption, onMenu && styles.besideMenu]}>
            <Txt variant="label">{name}</Txt>
            <Txt variant="caption" tone={unsaved ? 'danger' : 'muted'}>
              {status}
            </Txt>
          </View>
          {isChoice && (
            <View style={[styles.choice, letter !== '' && styles.chosen]}>
              <Txt variant="label" tone="onAccent" allowFontScaling={false}>
                {letter}
              </Txt>
            </View>
          )}
        </Touchable>
        {onMenu && (
          <IconButton
            icon="dots-vertical"
            tone="muted"
            label={`Actions for ${name}`}
            onPress={() => onMenu(summary)}
            style={styles.menu}
          />
        )}
      </View>
    </View>
  );
});

/** Cells carry half the gap on each side, so a grid pulls its edges out by this much. */
export const CELL_MARGIN = 6;

const styles = StyleSheet.create({
  cell: { padding: CELL_MARGIN },
  stage: { backgroundColor: colors.stage, paddingTop: space.sm },
  thumbnail: { aspectRatio: PICTURE_ASPECT },
  caption: { padding: space.md, paddingTop: space.sm },
  besideMenu: { paddingRight: TOUCH_TARGET - space.md },
  choice: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    borderWidth: 1.5,
    borderColor: colors.muted,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.selected, backgroundColor: colors.selected },
  menu: { position: 'absolute', right: -space.xs, bottom: space.xs },
});
