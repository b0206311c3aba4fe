// A browser has no share sheet or photo library for files, so both are downloads. A PDF comes from its print dialog.
let latest = null;
let kept = null;

function hold(content, type) {
  if (latest !== kept) URL.revokeObjectURL(latest);
  latest = URL.createObjectURL(new Blob([content], { type }));
  return latest;
}

function printPage(uri) {
  document.getElementById('print-frame')?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: 'print-frame', title: 'Spec sheet', src: uri });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.onload = () => frame.contentWindow.print();
  document.body.append(frame);
}

async function download({ uri, name, mimeType }) {
  if (mimeType === 'application/pdf') printPage(uri);
  else Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  return 'saved';
}

export const sender = {
  write: async (_name, bytes, mimeType) => hold(bytes, mimeType),
  writeInParts(_name, mimeType) {
    // A blob's bytes leave the page's memory.
    const parts = [];
    return {
      append: (bytes) => parts.push(new Blob([bytes])),
      async finish() {
        const whole = new Blob(parts);
        // A blob for which there was no room fails only when it is read.
        await whole.slice(-1).arrayBuffer();
        return hold(whole, mimeType);
      },
      discard() {},
    };
  },
  print: async (_name, html) => hold(html, 'text/html'),
  keep(uri) {
    if (kept !== uri) URL.revokeObjectURL(kept);
    kept = uri;
  },
  share: download,
  saveToPhotos: download,
  shareText: async (text) => navigator.share({ text }),
};
