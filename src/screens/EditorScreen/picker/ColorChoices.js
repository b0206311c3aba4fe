import { SWATCHES } from '../../../catalog/swatches';
import { IconButton } from '../../../components/controls/Button';
import { SwatchRow } from '../components/SwatchRow';

/** The `leading` swatches and then the usual ones, with a way to mix another. */
export function ColorChoices({ part, leading, onMix, ...props }) {
  const swatches = [...new Map([...leading, ...SWATCHES].map((swatch) => [swatch.hex, swatch])).values()];
  return (
    <SwatchRow testID={`${part}-colors`} swatches={swatches} {...props}>
      <IconButton
        testID={`mix-${part}`}
        icon="tune-variant"
        tone="action"
        label={`Mix a ${part} colour`}
        disabled={!onMix}
        onPress={onMix}
      />
    </SwatchRow>
  );
}
