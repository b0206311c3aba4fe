import { memo } from 'react';

const FILL = { position: 'absolute', width: '100%', height: '100%' };

/** A plain canvas, since each of Skia's would take one of a page's few WebGL contexts. */
export const Pixels = memo(function Pixels({ pixels: { width, height, data } }) {
  const bytes = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);
  const show = (canvas) => canvas?.getContext('2d').putImageData(new ImageData(bytes, width, height), 0, 0);
  return <canvas ref={show} width={width} height={height} style={FILL} />;
});
