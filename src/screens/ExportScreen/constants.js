export const PERMISSION_HELP = {
  retry: { message: 'Sneaker Design needs your permission to add to your photos.', action: 'Try again' },
  settings: {
    message: 'Adding to your photos is turned off. Allow it in Settings, or use Share.',
    action: 'Open Settings',
  },
};
