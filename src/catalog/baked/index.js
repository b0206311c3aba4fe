// Written by `npm run art:shoes`.
export const BAKED_VIEWS = {
  'runnerA/side': () => ({
    ...require('./runnerASide.json'),
    lightAsset: require('../../../assets/shoes/runnerASide-light.webp'),
    glossAsset: require('../../../assets/shoes/runnerASide-gloss.webp'),
    shadowAsset: require('../../../assets/shoes/runnerASide-shadow.webp'),
  }),
  'runnerA/top': () => ({
    ...require('./runnerATop.json'),
    lightAsset: require('../../../assets/shoes/runnerATop-light.webp'),
    glossAsset: require('../../../assets/shoes/runnerATop-gloss.webp'),
    shadowAsset: require('../../../assets/shoes/runnerATop-shadow.webp'),
  }),
  'runnerA/heel': () => ({
    ...require('./runnerAHeel.json'),
    lightAsset: require('../../../assets/shoes/runnerAHeel-light.webp'),
    glossAsset: require('../../../assets/shoes/runnerAHeel-gloss.webp'),
    shadowAsset: require('../../../assets/shoes/runnerAHeel-shadow.webp'),
  }),
  'runnerB/side': () => ({
    ...require('./runnerBSide.json'),
    lightAsset: require('../../../assets/shoes/runnerBSide-light.webp'),
    glossAsset: require('../../../assets/shoes/runnerBSide-gloss.webp'),
    shadowAsset: require('../../../assets/shoes/runnerBSide-shadow.webp'),
  }),
  'runnerB/top': () => ({
    ...require('./runnerBTop.json'),
    lightAsset: require('../../../assets/shoes/runnerBTop-light.webp'),
    glossAsset: require('../../../assets/shoes/runnerBTop-gloss.webp'),
    shadowAsset: require('../../../assets/shoes/runnerBTop-shadow.webp'),
  }),
  'runnerB/heel': () => ({
    ...require('./runnerBHeel.json'),
    lightAsset: require('../../../assets/shoes/runnerBHeel-light.webp'),
    glossAsset: require('../../../assets/shoes/runnerBHeel-gloss.webp'),
    shadowAsset: require('../../../assets/shoes/runnerBHeel-shadow.webp'),
  }),
  'highTop/side': () => ({
    ...require('./highTopSide.json'),
    lightAsset: require('../../../assets/shoes/highTopSide-light.webp'),
    glossAsset: require('../../../assets/shoes/highTopSide-gloss.webp'),
    shadowAsset: require('../../../assets/shoes/highTopSide-shadow.webp'),
  }),
  'highTop/top': () => ({
    ...require('./highTopTop.json'),
    lightAsset: require('../../../assets/shoes/highTopTop-light.webp'),
    glossAsset: require('../../../assets/shoes/highTopTop-gloss.webp'),
    shadowAsset: require('../../../assets/shoes/highTopTop-shadow.webp'),
  }),
  'highTop/heel': () => ({
    ...require('./highTopHeel.json'),
    lightAsset: require('../../../assets/shoes/highTopHeel-light.webp'),
    glossAsset: require('../../../assets/shoes/highTopHeel-gloss.webp'),
    shadowAsset: require('../../../assets/shoes/highTopHeel-shadow.webp'),
  }),
};
