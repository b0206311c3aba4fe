export const EXPORT_OPTIONS = [
  { kind: '1080p', icon: 'image-outline', title: 'PNG 1080p', detail: '1920 × 1080', aspect: 16 / 9 },
  { kind: '4k', icon: 'image-size-select-large', title: 'PNG 4K', detail: '3840 × 2160, no watermark', aspect: 16 / 9 },
  {
    kind: 'story',
    icon: 'cellphone',
    title: 'Story card',
    detail: '1080 × 1920, with the code and QR',
    aspect: 9 / 16,
  },
  {
    kind: 'pdf',
    icon: 'file-document-outline',
    title: 'PDF spec sheet',
    detail: 'Every colour and material, to print',
  },
  { kind: 'kicks', icon: 'file-outline', title: '.kicks file', detail: 'An editable backup, strokes included' },
];

export const PERMISSION_HELP = {
  retry: { message: 'Sneaker Design needs your permission to add to your photos.', action: 'Try again' },
  settings: {
    message: 'Adding to your photos is turned off. Allow it in Settings, or use Share.',
    action: 'Open Settings',
  },
};
