// Lists of files on their way into the app. Each is `{ name, size, read(length, start), release() }`; an unknown size is 0.
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { openAsset } from './openAsset';

const openAll = ({ canceled, assets }) => (canceled ? [] : assets.map(openAsset));

export const picker = {
  open: async (uri) => [openAsset({ uri })],

  // Any type, since phones know none for .kicks and would grey the file out.
  pickFiles: () => getDocumentAsync({ type: '*/*', multiple: true, base64: false }).then(openAll),

  pickPicture: () =>
    launchImageLibraryAsync({
      mediaTypes: 'images',
      // Skia can't decode HEIC. Android converts it for any quality below 1, and iOS for this mode.
      quality: 0.95,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    }).then(openAll),
};
