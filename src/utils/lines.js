const CHUNK_BYTES = 1024 * 1024;

export const LINE_END = Uint8Array.of(10);
const BLANKS = new TextEncoder().encode(' \t\r');

function joined(parts, length) {
  const line = new Uint8Array(length);
  let start = 0;
  for (const part of parts) {
    line.set(part, start);
    start += part.length;
  }
  return line;
}

/**
 * Returns a function that resolves to a file's next line that isn't blank, as bytes, or to null at the end.
 * A line is cut at `longest` bytes, so that no file takes more memory than that.
 */
export function lineReader(file, longest) {
  let unread = new Uint8Array();
  let position = 0;

  async function nextLine() {
    const parts = [];
    let length = 0;
    for (let end = -1; end < 0;) {
      if (unread.length === 0) {
        unread = await file.read(CHUNK_BYTES, position);
        position += unread.length;
        if (unread.length === 0) return length > 0 ? joined(parts, length) : null;
      }
      end = unread.indexOf(LINE_END[0]);
      const part = unread.subarray(0, Math.min(end < 0 ? Infinity : end, longest - length));
      if (part.length > 0) parts.push(part);
      length += part.length;
      unread = unread.subarray(end < 0 ? unread.length : end + 1);
    }
    return joined(parts, length);
  }

  return async () => {
    for (;;) {
      const line = await nextLine();
      if (!line || !line.every((byte) => BLANKS.includes(byte))) return line;
    }
  };
}
