import { NAME_LENGTH } from './limits';

/** The wording that the specification fixes, and messages that several screens show. */
export const MESSAGES = {
  saveFailed: "Couldn't save — free up space",
  invalidCode: "This code isn't valid",
  newerFile: 'Update the app to open this file',
  noVideo: 'No video available right now — try later or go Pro',
  purchaseOffline: 'Connect to the internet to purchase',
  noAffiliation: 'Sneaker Design is not affiliated with any footwear brand.',
  strokesStay: 'Brush and pencil strokes don’t travel in the code or QR.',
  lockedViews: 'Top and Heel views come with Pro',
  badName: `Use 1–${NAME_LENGTH} characters for the name`,
  designFull: 'This design is full — erase some strokes to add more',
  openFailed: "Couldn't open this design. It has been left as it is.",
  damaged: {
    title: 'Your designs’ file is damaged',
    hint: 'Rescue copies all that can be read into a new file. The damaged one is set aside, never deleted.',
  },
  rescueFailed: {
    title: 'Couldn’t rescue your designs',
    hint: 'It takes room for a second copy of them. Free up space and try again. Nothing has been changed.',
  },
  storageFailed: "Couldn't reach the app's storage. Try again.",
};
