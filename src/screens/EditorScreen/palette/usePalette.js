import { useCallback, useLayoutEffect, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { HISTORY_LENGTH } from '../../../constants/limits';
import { recolor } from '../../../design/edits';
import { paletteOf, shuffleColors, wearPalette } from '../../../design/palette/edits';
import { isNeutral } from '../../../design/palette/layout';
import { selectDesign } from '../../../store/openDesign/designSlice';
import { preview, previewRecoloring } from '../../../store/openDesign/editThunks';

function withColors(step) {
  const hexes = paletteOf(step.design);
  return { ...step, hexes, locked: hexes.filter((hex) => step.locked?.includes(hex) ?? isNeutral(hex)) };
}

/**
 * What the sheet has shown, as steps: a version of the `design`, its `hexes`, those `locked`, and its scheme's `turn`. The shoe
 * previews the last, with any changes that a finger is still trying.
 */
export function usePalette() {
  const dispatch = useDispatch();
  const store = useStore();
  const [steps, setSteps] = useState(() => [withColors({ design: selectDesign(store.getState()), turn: 0 })]);
  const [tried, tryChanges] = useState(null);
  const { design, hexes, locked, turn } = steps.at(-1);

  useLayoutEffect(() => {
    const changes = hexes.map((hex) => [hex, tried?.[hex] ?? hex]);
    const isTrying = changes.some(([from, to]) => from !== to);
    dispatch(isTrying ? previewRecoloring(design, Object.fromEntries(changes)) : preview(() => design));
  }, [dispatch, design, hexes, tried]);

  const step = useCallback((next) => {
    tryChanges(null);
    setSteps((all) => [...all.slice(-HISTORY_LENGTH), withColors({ ...all.at(-1), ...next(all.at(-1)) })]);
  }, []);

  const toggleLock = useCallback(
    (hex) =>
      setSteps((all) => {
        const last = all.at(-1);
        const others = last.locked.filter((other) => other !== hex);
        return [...all.slice(0, -1), { ...last, locked: last.locked.includes(hex) ? others : [...others, hex] }];
      }),
    [],
  );

  return {
    colors: hexes.map((hex) => ({ hex, shown: tried?.[hex] ?? hex, isLocked: locked.includes(hex) })),
    locked,
    turn,
    tryChanges,
    toggleLock,
    canGoBack: steps.length > 1,
    goBack: () => setSteps((all) => all.slice(0, Math.max(1, all.length - 1))),
    shuffle: () => step((last) => ({ design: shuffleColors(last.turn + 1)(last.design), turn: last.turn + 1 })),
    wear: (colors, nextTurn) =>
      step((last) => ({
        design: wearPalette(colors, { locked: last.locked, turn: nextTurn })(last.design),
        turn: nextTurn,
      })),
    add: (hex) =>
      step((last) => ({
        design: wearPalette([{ hex, role: 'overlay' }], { locked: paletteOf(last.design), turn: last.turn })(
          last.design,
        ),
      })),
    swap: (one, other) => step((last) => ({ design: recolor({ [one]: other, [other]: one })(last.design) })),
    change: (changes) =>
      step((last) => ({
        design: recolor(changes)(last.design),
        locked: last.locked.map((hex) => changes[hex] ?? hex),
      })),
  };
}
