import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, IconButton } from '../../../components/controls/Button';
import { layout, Row } from '../../../components/controls/layout';
import { Slider } from '../../../components/controls/Slider';
import { Swatch } from '../../../components/controls/Swatch';
import { FADE_COLORS } from '../../../constants/limits';
import { colors, radius, space } from '../../../constants/theme';
import { styleOf } from '../../../design/design';
import { restylePanels, setFade } from '../../../design/edits';
import { FADE_DIRECTIONS, stopsOf, suggestFade } from '../../../design/fade';
import { takenOff } from '../../../design/panelStyle';
import { selectShown } from '../../../store/openDesign/designSlice';
import { edit, preview } from '../../../store/openDesign/editThunks';
import { rampThrough } from '../../../utils/blend';
import { replaceAt } from '../../../utils/lists';
import { RowTitle } from '../components/SwatchRow';
import { ColorChoices } from './ColorChoices';
import { useSelection } from './useSelection';

function AngleSlider({ panelId, editFor }) {
  const dispatch = useDispatch();
  const angle = useSelector((state) => styleOf(selectShown(state), panelId).fade?.angle ?? 0);
  return (
    <Row style={styles.tight}>
      <RowTitle>{angle}°</RowTitle>
      <Slider
        testID="fade-angle"
        label="Fade angle"
        value={angle}
        min={0}
        max={359}
        onChange={(value) => dispatch(preview(editFor(value)))}
        onCommit={(value) => dispatch(edit(editFor(value)))}
      />
    </Row>
  );
}

/** Until there is a fade, it shows a suggested one, which any choice puts on. */
export function FadeTab({ onMix }) {
  const dispatch = useDispatch();
  const { panelIds, styles: worn } = useSelection();
  const style = worn.find(({ fade }) => fade) ?? worn[0];
  const stops = style.fade ? stopsOf(style) : [style.colorHex, suggestFade(style.colorHex)];
  const angle = style.fade?.angle ?? 0;
  const [chosen, choose] = useState(1);
  const stop = Math.min(chosen, stops.length - 1);
  const isFull = stops.length > FADE_COLORS;
  const set = (nextStops, nextAngle = angle) => dispatch(edit(setFade(panelIds, nextStops, nextAngle)));

  function addOrRemove() {
    set(isFull ? stops.filter((_, index) => index !== stop) : [...stops, suggestFade(stops.at(-1))]);
    choose(stops.length);
  }

  return (
    <ScrollView contentContainerStyle={styles.body}>
      <Row style={styles.tight}>
        {stops.flatMap((hex, index) => [
          index > 0 && (
            <LinearGradient
              key={`to ${index}`}
              colors={rampThrough([stops[index - 1], hex], 6)}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 0 }}
              style={styles.blend}
            />
          ),
          <Swatch
            key={index}
            hex={hex}
            name={`Fade colour ${index + 1}`}
            selected={index === stop}
            onPick={() => choose(index)}
          />,
        ])}
        <IconButton
          testID="fade-count"
          icon={isFull ? 'minus-circle-outline' : 'plus-circle-outline'}
          tone="action"
          label={isFull ? 'Remove this colour' : 'Add a third colour'}
          onPress={addOrRemove}
        />
      </Row>
      <ColorChoices
        part="fade"
        title="Colour"
        leading={[{ name: 'Suggested', hex: suggestFade(stops[stop - 1] ?? stops[1]) }]}
        current={style.fade && stops[stop]}
        onPick={(hex) => set(replaceAt(stops, stop, hex))}
        onMix={() => onMix({ part: 'fade', stops, stop, angle })}
      />
      <Row role="radiogroup" aria-label="Direction" style={styles.tight}>
        <RowTitle>Runs</RowTitle>
        {FADE_DIRECTIONS.map((ready) => {
          const selected = ready.angle === style.fade?.angle;
          return (
            <IconButton
              key={ready.angle}
              role="radio"
              testID={`fade-${ready.angle}`}
              icon={ready.icon}
              label={ready.name}
              selected={selected}
              tone={selected ? 'selected' : 'muted'}
              onPress={() => set(stops, ready.angle)}
              style={[layout.grow, selected && styles.selected]}
            />
          );
        })}
      </Row>
      <AngleSlider panelId={style.panelId} editFor={(value) => setFade(panelIds, stops, value)} />
      <Button
        testID="fade-toggle"
        kind="compact"
        title={style.fade ? 'Remove fade' : 'Add this fade'}
        onPress={() => (style.fade ? dispatch(edit(restylePanels(panelIds, takenOff('fade')))) : set(stops))}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { padding: space.md, paddingTop: space.sm, gap: space.md },
  tight: { gap: 0 },
  blend: { flex: 1, height: 24, marginHorizontal: 2, borderRadius: radius.swatch },
  selected: { backgroundColor: colors.actionWash },
});
