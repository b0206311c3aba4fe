import { gathers, shade } from '../geometry/airbrush';
import { ribbon, taper } from '../geometry/figures';
import { line, shape } from '../geometry/spline';
import {
  backSeam,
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

const cupsoleSeam = line(spanning('0,688 108,683 200,662'));

const QUILTING = [336, 394].map((y) => spanning(`0,${y} 82,${y - 11} 170,${y - 60}`));

export default {
  last: shape(
    whole('0,206 52,202 102,187 138,172!22 146,220 138,270 138,330 150,410 170,500 179,580 174,640 162,700!'),
  ),
  groundShadow: heelGroundShadow(198),
  pieces: [
    ...tongueFromBehind({
      outline: placed('-66,230! -86,140 -102,66!40 -48,56 0,60 50,60 106,74!40 88,144 66,230!'),
      face: placed('-54,240! -71,140 -85,78!26 -47,71 0,75 49,75 89,85!26 73,144 54,240!'),
      seams: placed('-34,60 -27,150 -22,230|34,64 27,150 22,230'),
      shadeY: 204,
    }),
    ...collarWings({
      collar: '62,150! 72,112!14 110,121 135,152 140,220! 70,220!',
      lining: '44,214! 54,162 72,128!14 104,136 123,160 127,210!',
      shadeY: 208,
    }),
    liningRoll('0,192 50,189 98,176 130,166!8 110,236!'),
    {
      panelId: 'anklePanel',
      padding: 12,
      shape: shape(whole('210,140! 210,560!')),
      stitchLines: line(QUILTING.join('|')),
      folds: QUILTING.map((seam) => ({ area: ribbon(seam, () => 12), blur: 9, height: -17 })),
      airbrush: QUILTING.map((seam) => shade(taper(seam, 22), 0.24, 7, -6)),
    },
    {
      panelId: 'collar',
      folds: gathers(spanning('0,276 80,268 130,248'), 8, 36),
      padding: 18,
      stitchRows: [7],
      shape: shape(whole('200,100! 200,200! 144,242 80,270 0,278')),
    },
    { panelId: 'ankleStrap', stitchRows: [8, 15], shape: shape(paired('56,476! 120,426 180,350! 226,450! 130,540!')) },
    {
      panelId: 'heelCounter',
      stitchRows: [8, 15],
      ...backSeam(490, 670),
      shape: shape(whole('0,456 90,459 146,476 216,550! 216,760!')),
    },
    {
      panelId: 'heelTab',
      thickness: 1.3,
      stitchRows: [7],
      shape: shape(whole('0,242 52,240!16 46,330 41,430 40,506!16 0,508')),
    },
    {
      panelId: 'midsole',
      group: 'sole',
      shape: shape(whole('0,662 104,657 187,638!16 198,700 194,760! 0,782')),
      stitchLines: cupsoleSeam,
      grooves: [{ along: cupsoleSeam, width: 6, strength: 0.35 }],
      scoops: [{ area: taper(spanning('0,739 110,733 240,702'), 20), depth: 6, strength: 0.7 }],
    },
    {
      panelId: 'outsole',
      group: 'sole',
      thickness: 0.6,
      shape: shape(whole('0,767 108,762 199,742!5 194,778!24 108,796 0,800')),
      grooves: [
        treadNotches([
          [23, 800],
          [68, 798],
          [110, 795],
          [146, 790],
        ]),
      ],
    },
  ],
  light: heelLight({ top: 180, bulgeY: 520, soleHalfWidth: 198 }),
};
