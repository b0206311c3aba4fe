import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Chip } from '../../../components/controls/Chip';
import { Strip } from '../../../components/controls/layout';
import { space } from '../../../constants/theme';
import { HARMONIES, harmonize } from '../../../design/harmony';
import { useDaily } from '../../../hooks/useDaily';
import { asSwatches, SwatchRow } from '../components/SwatchRow';

export function Suggestions({ hex, onPick, onWearDaily }) {
  const daily = useDaily();
  const recent = useSelector((state) => state.tools.recentColors);
  const [harmony, setHarmony] = useState(HARMONIES[0]);
  // Trying a suggestion must not replace the row that it came from.
  const [tried, setTried] = useState(null);
  const root = tried?.hex === hex ? tried.root : hex;

  const trySuggestion = (suggestion) => {
    setTried({ hex: suggestion, root });
    onPick(suggestion);
  };

  return (
    <>
      {recent.length > 0 && (
        <SwatchRow testID="recent-colors" title="Recent" swatches={asSwatches(recent)} current={hex} onPick={onPick} />
      )}
      {daily && (
        <SwatchRow testID="daily-colors" title="Today" swatches={daily.palette} current={hex} onPick={onPick}>
          {onWearDaily && (
            <Chip
              testID="wear-daily"
              title="Use all"
              label="Lay today’s palette on this shoe"
              onPress={() => onWearDaily(daily)}
            />
          )}
        </SwatchRow>
      )}
      <SwatchRow
        testID="harmony-colors"
        title="Harmony"
        swatches={asSwatches(harmonize(root, harmony))}
        current={hex}
        onPick={trySuggestion}
      />
      <Strip contentStyle={styles.harmonies}>
        {HARMONIES.map((name) => (
          <Chip key={name} title={name} selected={name === harmony} onPress={() => setHarmony(name)} />
        ))}
      </Strip>
    </>
  );
}

const styles = StyleSheet.create({ harmonies: { gap: space.sm - 2 } });
