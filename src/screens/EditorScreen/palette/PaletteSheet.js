import { useCallback, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { BarButton } from '../../../components/controls/BarButton';
import { Button } from '../../../components/controls/Button';
import { Chip } from '../../../components/controls/Chip';
import { Row, Strip } from '../../../components/controls/layout';
import { Txt } from '../../../components/controls/Txt';
import { space, TOUCH_TARGET } from '../../../constants/theme';
import { PALETTE_HARMONIES } from '../../../design/palette/invent';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { keepWhatIsShown } from '../../../store/openDesign/editThunks';
import { sheetShown } from '../../../store/openDesign/toolsSlice';
import { SheetHeader } from '../components/SheetHeader';
import { Mixer } from '../mixer/Mixer';
import { PaletteColors } from './PaletteColors';
import { Photo } from './Photo';
import { Sources } from './Sources';
import { usePalette } from './usePalette';
import { usePhoto } from './usePhoto';
import { Wheel } from './Wheel';

const WHEEL = { widest: 212, share: 0.56 };

function ExactMixer({ palette: { tryChanges, change }, hex, onClose }) {
  const show = useCallback((mixed) => tryChanges({ [hex]: mixed }), [tryChanges, hex]);
  useEffect(() => () => tryChanges(null), [tryChanges]);
  return (
    <Mixer
      title={`Change ${hex} everywhere`}
      initialHex={hex}
      onChange={show}
      onApply={(mixed) => change({ [hex]: mixed })}
      onClose={onClose}
    />
  );
}

function hintFor({ swapping, photo, palette }) {
  if (swapping) return swapping.first ? 'Now tap the colour to swap it with' : 'Tap two colours to swap them';
  if (photo.pixels) return 'Touch the photo to take an exact colour';
  return palette.colors.every(({ isLocked }) => isLocked)
    ? 'Tap New, or unlock a colour to move it'
    : 'Drag a dot, or turn the wheel to move them all';
}

export function PaletteSheet({ sheet, onClose }) {
  const dispatch = useDispatch();
  const palette = usePalette();
  const photo = usePhoto(palette);
  const [harmony, setHarmony] = useState(null);
  const [swapping, setSwapping] = useState(null);
  const side = Math.min(WHEEL.widest, Math.round(useWindowDimensions().width * WHEEL.share));
  const hint = hintFor({ swapping, photo, palette });
  useAnnouncement(hint);

  function pick(hex) {
    if (!swapping) return dispatch(sheetShown({ ...sheet, mixing: hex, returnTo: sheet }));
    if (!swapping.first) return setSwapping({ first: hex });
    if (hex !== swapping.first) palette.swap(swapping.first, hex);
    setSwapping(null);
  }

  if (sheet.mixing) return <ExactMixer palette={palette} hex={sheet.mixing} onClose={onClose} />;
  return (
    <>
      <SheetHeader title="Palette" onClose={onClose}>
        <Button
          testID="palette-back"
          kind="quiet"
          repeats
          icon="chevron-left"
          title="Back"
          label="Back to the last palette"
          disabled={!palette.canGoBack}
          onPress={palette.goBack}
        />
        <Button testID="palette-apply" title="Apply" onPress={() => dispatch(keepWhatIsShown())} />
      </SheetHeader>
      <ScrollView contentContainerStyle={styles.body}>
        <Row style={styles.colors}>
          <PaletteColors
            colors={palette.colors}
            chosen={swapping?.first}
            onPick={pick}
            onToggleLock={palette.toggleLock}
          />
          <View style={styles.aside}>
            <BarButton
              testID="palette-swap"
              icon="swap-horizontal"
              title="Swap"
              selected={Boolean(swapping)}
              onPress={() => setSwapping(swapping ? null : {})}
              style={styles.asideButton}
            />
            {photo.pixels && (
              <BarButton
                testID="palette-to-wheel"
                icon="palette-outline"
                title="Wheel"
                onPress={photo.close}
                style={styles.asideButton}
              />
            )}
          </View>
        </Row>
        <Row style={styles.workbench}>
          <View style={[styles.square, { width: side, height: side }]}>
            {photo.pixels ? (
              <Photo pixels={photo.pixels} side={side} onTake={photo.take} />
            ) : (
              <Wheel side={side} colors={palette.colors} onTry={palette.tryChanges} onChange={palette.change} />
            )}
          </View>
          <Sources palette={palette} photo={photo} harmony={harmony} />
        </Row>
        <Txt role="status" variant="caption" tone="muted" center>
          {hint}
        </Txt>
        <Strip role="radiogroup" aria-label="Harmony for New" contentStyle={styles.harmonies}>
          {[null, ...PALETTE_HARMONIES].map((name) => (
            <Chip
              key={name}
              role="radio"
              title={name ?? 'Any harmony'}
              selected={name === harmony}
              onPress={() => setHarmony(name)}
            />
          ))}
        </Strip>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: space.xs },
  colors: { alignItems: 'stretch', gap: space.xs, paddingHorizontal: space.sm },
  aside: { width: TOUCH_TARGET + space.xs },
  asideButton: { maxHeight: TOUCH_TARGET },
  workbench: { justifyContent: 'center', gap: space.lg, paddingHorizontal: space.md },
  square: { alignItems: 'center', justifyContent: 'center' },
  harmonies: { gap: 6, paddingHorizontal: space.md, paddingTop: space.xs },
});
