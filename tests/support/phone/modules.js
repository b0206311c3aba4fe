// The phone's sharing, photo, print and picker modules, refusing what the real ones refuse.
import { Platform } from 'react-native';
import { storage } from './fileSystem';

const isAndroid = Platform.OS === 'android';

export const phone = {};

export function resetPhone() {
  Object.assign(phone, {
    permission: { granted: true, canAskAgain: true },
    androidApi: 29,
    prompts: 0,
    shared: [],
    photos: [],
    picked: null,
    isPickedHeic: false,
    clipboard: '',
  });
  if (isAndroid) Object.defineProperty(Platform, 'Version', { get: () => phone.androidApi, configurable: true });
  Object.assign(storage, { files: new Map(), folders: new Set(), isFull: false });
}

function readLocal(uri) {
  if (!uri.startsWith('file://') || !storage.files.has(uri)) throw new Error(`Not a local file: ${uri}`);
  return storage.files.get(uri);
}

let isSharing = false;

export const sharing = {
  async shareAsync(uri, { mimeType }) {
    if (isSharing) throw new Error('Another share request is being processed now.');
    phone.shared.push({ uri, mimeType, bytes: readLocal(uri) });
    isSharing = true;
    await Promise.resolve();
    isSharing = false;
  },
};

export const mediaLibrary = {
  async requestPermissionsAsync(writeOnly, granular) {
    if (writeOnly !== true || granular) throw new Error('The app declares no permission to read photos');
    if (isAndroid && phone.androidApi >= 33) return { granted: true, canAskAgain: true };
    phone.prompts++;
    return phone.permission;
  },
  Asset: {
    async create(uri, album) {
      const mayAdd = phone.permission.granted || (isAndroid && phone.androidApi >= 30);
      if (!mayAdd || album) throw new Error('Missing permission');
      if (!uri.endsWith('.png')) throw new Error('Unsupported file extension');
      phone.photos.push(readLocal(uri));
    },
  },
};

export const print = {
  async printToFileAsync({ html }) {
    if (/(src|href)="(?!data:)/.test(html)) throw new Error('iOS prints only inlined pictures');
    const uri = 'file:///cache/0B7E1C52.pdf';
    storage.files.set(uri, Buffer.from(html));
    return { uri };
  },
};

/** `picked` is one file's bytes, or a list of several. */
function pick(picked = phone.picked) {
  if (!picked) return { canceled: true, assets: null };
  const assets = [picked].flat().map((bytes, index) => {
    const uri = `file:///cache/picked-${index}`;
    storage.files.set(uri, Buffer.from(bytes));
    return { uri, name: `file-${index + 1}.kicks` };
  });
  return { canceled: false, assets };
}

export const documentPicker = {
  getDocumentAsync: async ({ type }) => (type === '*/*' ? pick() : { canceled: true, assets: null }),
};

const HEIC = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

export const imagePicker = {
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  async launchImageLibraryAsync({ preferredAssetRepresentationMode, quality = 1 }) {
    const isConverted = isAndroid ? quality < 1 : preferredAssetRepresentationMode === 'compatible';
    return phone.isPickedHeic && !isConverted ? pick(HEIC) : pick();
  },
  async requestCameraPermissionsAsync() {
    phone.prompts++;
    return phone.permission;
  },
  async launchCameraAsync() {
    if (!phone.permission.granted) throw new Error('Missing camera permission');
    return pick();
  },
};

export const clipboard = {
  getStringAsync: async () => phone.clipboard,
  setStringAsync: async (text) => Boolean((phone.clipboard = text)),
};
