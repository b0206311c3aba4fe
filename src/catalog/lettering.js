import AlfaSlabOne from '@expo-google-fonts/alfa-slab-one/400Regular/AlfaSlabOne_400Regular.ttf';
import Yellowtail from '@expo-google-fonts/yellowtail/400Regular/Yellowtail_400Regular.ttf';
import { FONT_FILES } from '../constants/fontFiles';

/** `spacing` is added between letters, in ems. After a change, run `npm run art:faces`. */
export const FACES = [
  { id: 'block', name: 'Block', fontAsset: AlfaSlabOne, spacing: 0.02 },
  { id: 'script', name: 'Script', fontAsset: Yellowtail, spacing: 0 },
  { id: 'sans', name: 'Sans', fontAsset: FONT_FILES.InterBold, spacing: 0.01 },
];

export const findFace = (id) => FACES.find((face) => face.id === id);

export const LETTERED_PANELS = ['heelCounter', 'quarter', 'midsole'];

/** Text is centred on a curve through three points, with room for `height` in its middle and `endHeight` at its ends. */
const place = (points, height, endHeight) => ({
  points: points.split(' ').map((point) => point.split(',').map(Number)),
  height,
  endHeight,
});

/** By shoe, view and panel. A heel counter's text is repeated across its back. Top sees all three edge on. */
export const LETTERING_PLACES = {
  runnerA: {
    side: {
      heelCounter: place('142,538 245,546 350,564', 112, 66),
      quarter: place('375,484 497,496 620,484', 130, 36),
      midsole: place('780,720 990,735 1200,735', 38, 28),
    },
    heel: { heelCounter: place('675,540 800,540 925,540', 110, 80) },
  },
  runnerB: {
    side: {
      heelCounter: place('180,486 268,490 365,508', 92, 30),
      quarter: place('380,414 495,424 620,398', 84, 26),
      midsole: place('200,610 430,610 670,642', 100, 56),
    },
    heel: { heelCounter: place('690,490 800,486 910,490', 98, 62) },
  },
  highTop: {
    side: {
      heelCounter: place('146,580 262,576 380,586', 124, 88),
      quarter: place('420,514 588,504 755,490', 176, 62),
      midsole: place('450,740 660,741 870,742', 42, 38),
    },
    heel: { heelCounter: place('665,582 800,584 935,582', 110, 84) },
  },
};
