// A phone's surfaces are premultiplied already.
export { makeSurface as makeLayerSurface } from '../offscreen';
