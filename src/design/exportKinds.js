import { KICKS_MIME_TYPE } from './formats/kicks';

const PNG = 'image/png';

/**
 * What can be exported, in the Export screen's order. `content` names what makes the file, and pictures have a `size`.
 * `free` is its terms on the free plan, where a kind without any needs Pro: whether it has a `watermark`, the `cost`
 * that it takes, and which Pro items `block` it: 'all' unless it says 'trials' or 'none'.
 */
export const EXPORT_KINDS = [
  {
    id: '1080p',
    title: 'PNG 1080p',
    icon: 'image-outline',
    content: 'shot',
    size: { width: 1920, height: 1080 },
    ending: '-1080p.png',
    mimeType: PNG,
    free: { watermark: true, cost: 'freeExport' },
  },
  {
    id: '4k',
    title: 'PNG 4K',
    detail: 'no watermark',
    icon: 'image-size-select-large',
    content: 'shot',
    size: { width: 3840, height: 2160 },
    ending: '-4K.png',
    mimeType: PNG,
    free: { cost: 'reward' },
    offer: { title: '4K comes with Pro', message: 'Four times the pixels, and no watermark.' },
  },
  {
    id: 'story',
    title: 'Story card',
    detail: 'with the code and QR',
    icon: 'cellphone',
    content: 'storyCard',
    size: { width: 1080, height: 1920 },
    ending: '-story.png',
    mimeType: PNG,
    free: { watermark: true },
  },
  {
    id: 'pdf',
    title: 'PDF spec sheet',
    detail: 'Every colour and material, to print',
    icon: 'file-document-outline',
    content: 'specSheet',
    ending: '-spec-sheet.pdf',
    mimeType: 'application/pdf',
    offer: { title: 'Spec sheets come with Pro', message: 'Print every colour and material for the paint bench.' },
  },
  {
    id: 'kicks',
    title: '.kicks file',
    detail: 'An editable backup, strokes included',
    icon: 'file-outline',
    content: 'kicks',
    ending: '.kicks',
    mimeType: KICKS_MIME_TYPE,
    free: { block: 'trials' },
  },
];

// Sent from Share. It is sharing, which stays open on every plan.
const QR_KIND = {
  id: 'qr',
  content: 'qrCard',
  size: { width: 1080, height: 1350 },
  ending: '-QR.png',
  mimeType: PNG,
  free: { block: 'none' },
};

export const findExportKind = (id) => [...EXPORT_KINDS, QR_KIND].find((kind) => kind.id === id);

export const SHAPE_NAMES = { wide: 'Wide', square: 'Square' };

export const FIRST_LOOK = { backdrop: 'light', shape: 'wide', view: 'side' };

const isSquare = ({ content }, { shape }) => content === 'shot' && shape === 'square';

/** A square keeps the width. */
export const sizeOf = (kind, look) => (isSquare(kind, look) ? { ...kind.size, height: kind.size.width } : kind.size);

export const endingOf = (kind, look) =>
  (kind.size && look.view !== 'side' ? `-${look.view}` : '') + (isSquare(kind, look) ? '-square' : '') + kind.ending;

/** Several designs in one shot. It has all their `panels`, so that the plan judges it as it would each of them. */
export const lineupOf = (designs) => ({
  name: 'Colorways',
  lineup: designs,
  panels: designs.flatMap(({ panels }) => panels),
});

export const LINEUP_LETTERS = 'ABCD';

export const designsIn = (subject) => subject.lineup ?? [subject];

/** The kind that a video earns. */
export const REWARDED_EXPORT = EXPORT_KINDS.find(({ free }) => free?.cost === 'reward');
