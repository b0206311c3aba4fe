// Files on their way into the app. Each is `{ size, read(), release() }`; an unknown size is 0.
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { openAsset } from './openAsset';

const firstOf = ({ canceled, assets }) => (canceled ? null : openAsset(assets[0]));

export const picker = {
  open: (uri) => openAsset({ uri }),

  // Any type, since phones know none for .kicks and would grey the file out.
  pickFile: () => getDocumentAsync({ type: '*/*', base64: false }).then(firstOf),

  pickPicture: () =>
    launchImageLibraryAsync({
      mediaTypes: 'images',
      // Skia can't decode HEIC. Android converts it for any quality below 1, and iOS for this mode.
      quality: 0.95,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    }).then(firstOf),
};
