// On a phone, Skia finds the system's fonts for whatever letters the app's own lack.
export { loadTypesetter as loadNameTypesetter } from './text';
