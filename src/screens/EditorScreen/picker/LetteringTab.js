import { useId, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { FACES, LETTERED_PANELS } from '../../../catalog/lettering';
import { findPanel } from '../../../catalog/silhouettes';
import { Chip } from '../../../components/controls/Chip';
import { ErrorText, Input } from '../../../components/controls/Field';
import { Row, Strip } from '../../../components/controls/layout';
import { Txt } from '../../../components/controls/Txt';
import { LETTERING_LENGTH } from '../../../constants/limits';
import { space } from '../../../constants/theme';
import { restylePanel } from '../../../design/edits';
import { cleanLettering, problemWith } from '../../../design/lettering';
import { edit } from '../../../store/openDesign/editThunks';
import { choosePanels } from '../../../store/openDesign/toolThunks';
import { standoutTint } from '../../../utils/color';
import { asSwatches, RowTitle } from '../components/SwatchRow';
import { SheetInput } from '../mixer/SheetInput';
import { ColorChoices } from './ColorChoices';
import { useSelection } from './useSelection';

const Choices = ({ title, options, current, onChoose }) => (
  <Row style={styles.tight}>
    <RowTitle>{title}</RowTitle>
    <Strip role="radiogroup" aria-label={title} contentStyle={styles.chips}>
      {options.map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          testID={`lettering-${id}`}
          title={name}
          selected={id === current}
          onPress={() => onChoose(id)}
        />
      ))}
    </Strip>
  </Row>
);

function LetteringForm({ style: { panelId, colorHex, lettering }, shoeColors, onMix, children }) {
  const dispatch = useDispatch();
  const typing = useId();
  // What was last asked for. It stands until the lettering changes some other way, as by Undo.
  const [asked, setAsked] = useState(null);
  const form =
    asked && asked.stored === JSON.stringify(lettering)
      ? asked.form
      : { text: '', faceId: FACES[0].id, colorHex: standoutTint(colorHex), ...lettering };
  const cleaned = (fields) => ({ ...fields, text: cleanLettering(fields.text) });
  const problem = problemWith(cleaned(form));

  function ask(change, run) {
    const wanted = cleaned({ ...form, ...change });
    const next = problemWith(wanted) ? lettering : wanted.text ? wanted : undefined;
    dispatch(edit(restylePanel(panelId, { lettering: next }), run));
    setAsked({ form: { ...form, ...change }, stored: JSON.stringify(next) });
  }

  return (
    <>
      <Input
        as={SheetInput}
        testID="lettering-text"
        label="Lettering"
        placeholder={`A name or number, up to ${LETTERING_LENGTH}`}
        returnKeyType="done"
        invalid={Boolean(problem)}
        value={form.text}
        onChangeText={(text) => ask({ text }, typing)}
      />
      <ErrorText>{problem}</ErrorText>
      {children}
      <Choices title="Face" options={FACES} current={form.faceId} onChoose={(faceId) => ask({ faceId })} />
      <ColorChoices
        part="lettering"
        title="Colour"
        leading={asSwatches([standoutTint(colorHex), ...shoeColors])}
        current={form.colorHex}
        onPick={(hex) => ask({ colorHex: hex })}
        onMix={lettering && (() => onMix({ part: 'lettering' }))}
      />
    </>
  );
}

export function LetteringTab({ onMix }) {
  const dispatch = useDispatch();
  const {
    design,
    panelIds,
    styles: [style],
  } = useSelection();
  const panelId = panelIds.length === 1 && LETTERED_PANELS.find((id) => id === style.panelId);
  const options = LETTERED_PANELS.map((id) => ({ id, name: findPanel(design.silhouetteId, id).name }));
  const places = (
    <Choices title="Place" options={options} current={panelId} onChoose={(id) => dispatch(choosePanels([id]))} />
  );

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
      {panelId ? (
        <LetteringForm
          key={panelId}
          style={style}
          shoeColors={design.panels.map(({ colorHex }) => colorHex)}
          onMix={onMix}
        >
          {places}
        </LetteringForm>
      ) : (
        <>
          <Txt variant="small" tone="muted">
            Lettering goes on one of these panels.
          </Txt>
          {places}
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { padding: space.md, paddingTop: space.xs, gap: space.sm },
  tight: { gap: 0 },
  chips: { gap: 6 },
});
