// Windows refuses these whatever the extension.
const DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** The design's name in any script, with nothing in it that a file system or a URL would treat specially. */
export function fileNameFor(name, ending) {
  const words = name.replace(/['’]/g, '').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ['Sneaker'];
  const stem = words.join('-');
  return (DEVICE_NAME.test(stem) ? `${stem}-design` : stem) + ending;
}
