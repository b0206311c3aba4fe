// Lists of files on their way into the app. Each is `{ name, size, read(length, start), release() }`; an unknown size is 0.
import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { denialOf } from '../permissions';
import { openAsset } from './openAsset';

const openAll = ({ canceled, assets }) => (canceled ? [] : assets.map(openAsset));

const PICTURE = {
  mediaTypes: 'images',
  // Skia can't decode HEIC. Android converts it for any quality below 1, and iOS for this mode.
  quality: 0.95,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

export const picker = {
  open: async (uri) => [openAsset({ uri })],

  // Any type, since phones know none for .kicks and would grey the file out.
  pickFiles: () => getDocumentAsync({ type: '*/*', multiple: true, base64: false }).then(openAll),

  pickPicture: () => launchImageLibraryAsync(PICTURE).then(openAll),

  askForCamera: () => requestCameraPermissionsAsync().then(denialOf),

  takePhoto: () => launchCameraAsync({ ...PICTURE, cameraType: 'back' }).then(openAll),
};
