import { base64 } from '@scure/base';

export const pngUri = (bytes) => `data:image/png;base64,${base64.encode(bytes)}`;
