// Written by `npm run art:shoes`.
export const BAKED_VIEWS = {
  'runnerA/side': () => ({
    ...require('./runnerASide.json'),
    lightAsset: require('../../../assets/shoes/runnerASide-light.webp'),
    glossAsset: require('../../../assets/shoes/runnerASide-gloss.webp'),
    shadowAsset: require('../../../assets/shoes/runnerASide-shadow.webp'),
  }),
  'runnerB/side': () => ({
    ...require('./runnerBSide.json'),
    lightAsset: require('../../../assets/shoes/runnerBSide-light.webp'),
    glossAsset: require('../../../assets/shoes/runnerBSide-gloss.webp'),
    shadowAsset: require('../../../assets/shoes/runnerBSide-shadow.webp'),
  }),
  'highTop/side': () => ({
    ...require('./highTopSide.json'),
    lightAsset: require('../../../assets/shoes/highTopSide-light.webp'),
    glossAsset: require('../../../assets/shoes/highTopSide-gloss.webp'),
    shadowAsset: require('../../../assets/shoes/highTopSide-shadow.webp'),
  }),
};
