export const openAsset = ({ uri, file }) => ({
  name: file.name,
  size: file.size,
  read: async (length, start = 0) => new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
  release: () => URL.revokeObjectURL(uri),
});
