import { glow, shade } from '../geometry/airbrush';
import { taper } from '../geometry/figures';
import { line, shape } from '../geometry/spline';
import {
  collarWings,
  heelGroundShadow,
  heelLight,
  liningRoll,
  paired,
  placed,
  spanning,
  tongueFromBehind,
  treadNotches,
  whole,
} from './heelView';

const acrossWebbing = (y, width) => taper(spanning(`0,${y} 60,${y}`), width);

const flexGrooves = paired('150,780 164,738 194,696')
  .split('|')
  .map((spine) => ({ area: taper(spine, 24), depth: 9 }));

export default {
  last: shape(whole('0,208 36,214 66,242 98,284 130,308!18 138,370 160,444 174,520 168,620!')),
  groundShadow: heelGroundShadow(200),
  pieces: [
    {
      panelId: 'tonguePull',
      group: 'back',
      padding: 5,
      shape: shape(whole('19,118!10 19,200!')),
      airbrush: [shade(acrossWebbing(156, 30), 0.5, 8)],
    },
    ...tongueFromBehind({
      outline: placed('-70,330! -92,214!30 -76,180 -48,148!24 0,158 50,150!24 78,183 93,217!30 70,330!'),
      face: placed('-58,340! -77,216!24 -63,187 -42,164!16 0,172 44,166!16 65,190 78,219!24 58,340!'),
      seams: placed('-34,160 -46,210 -44,270|36,162 47,212 44,270'),
      shadeY: 266,
    }),
    ...collarWings({
      collar: '60,262! 68,224!12 98,234 122,270 129,350! 68,350!',
      lining: '48,300! 56,258 68,237!10 94,247 112,277 117,340! 58,340!',
      shadeY: 288,
    }),
    liningRoll('0,202 39,208 71,237 102,277 124,303! 96,356!'),
    { panelId: 'quarter', thickness: 0.6, shape: shape(whole('220,150! 220,700!')) },
    { panelId: 'collar', padding: 18, stitchRows: [7], shape: shape(whole('200,180! 200,372! 136,370 76,338 0,300')) },
    { panelId: 'heelTab', stitchRows: [7], shape: shape(whole('48,170! 54,276 78,356 126,426 190,484! 170,540!')) },
    {
      panelId: 'heelCounter',
      thickness: 1.4,
      shape: shape(whole('0,414 76,421 136,448 204,516! 204,680!')),
      scoops: [{ area: taper(spanning('0,458 84,468 164,514'), 28), depth: 7 }],
    },
    {
      panelId: 'pullLoop',
      group: 'webbing',
      thickness: 1.8,
      padding: 6,
      shape: shape(whole('24,186!14 21,372!4')),
      stitchLines: shape(whole('14,338! 14,364!')),
      airbrush: [shade(acrossWebbing(316, 36), 0.36, 10), glow(acrossWebbing(214, 26), 0.3, 8)],
    },
    {
      panelId: 'midsole',
      group: 'sole',
      thickness: 1.3,
      shape: shape(whole('0,554 96,548 178,526!22 206,580 226,650 229,710 206,766! 60,778! 0,772')),
      scoops: [{ area: shape(whole('0,622 110,612 212,586!6 226,642!6 120,664 0,670')), depth: 15, strength: 1.05 }],
    },
    {
      panelId: 'lowerMidsole',
      group: 'sole',
      within: 'midsole',
      padding: 13,
      scoops: flexGrooves,
      shape: shape(whole('0,696 120,690 250,660! 250,820!')),
    },
    { panelId: 'shank', group: 'sole', thickness: 0.4, shape: shape(whole('70,756! 70,786!')) },
    {
      panelId: 'outsole',
      group: 'sole',
      thickness: 0.6,
      shape: shape(whole('0,738 70,744 140,757 216,750!5 200,782!18 124,797 52,800!8 32,770!12 0,766')),
      grooves: [
        treadNotches([
          [102, 798],
          [158, 792],
        ]),
        { along: line(spanning('0,751 60,755 110,767')), width: 2, strength: 0.5 },
      ],
    },
  ],
  light: heelLight({ top: 220, bulgeY: 480, soleHalfWidth: 230 }),
};
