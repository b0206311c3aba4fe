import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { photoColors } from '../../../design/palette/photoColors';
import { useSingleTask } from '../../../hooks/useSingleTask';
import { pickPhoto } from '../../../store/library/importThunks';
import { differenceOf } from '../../../utils/color';
import { lowest } from '../../../utils/lists';

// In ΔE. A colour this near to one on the shoe is a correction of it.
const CORRECTION = 20;

/** The photo that the palette came from, as `pixels`, while it stands in for the wheel. */
export function usePhoto(palette) {
  const dispatch = useDispatch();
  const { run, running } = useSingleTask();
  const [pixels, setPixels] = useState(null);

  return {
    pixels,
    isReading: running !== null,
    close: () => setPixels(null),

    choose: () =>
      run(async () => {
        const picked = await dispatch(pickPhoto());
        if (!picked) return;
        setPixels(picked);
        palette.wear(photoColors(picked), palette.turn);
      }),

    take(taken) {
      const free = palette.colors.filter(({ isLocked }) => !isLocked).map(({ hex }) => hex);
      const nearest = lowest(free, (hex) => differenceOf(hex, taken));
      if (nearest && differenceOf(nearest, taken) < CORRECTION) palette.change({ [nearest]: taken });
      else palette.add(taken);
    },
  };
}
