export const openAsset = ({ uri, file }) => ({
  size: file.size,
  read: async () => new Uint8Array(await file.arrayBuffer()),
  release: () => URL.revokeObjectURL(uri),
});
