import { seeded } from '../tiles/noise';
import { flames } from './flames';
import { checker, chevron, dots, grid, houndstooth, stripes, waves } from './geometric';
import { camo, leopard, speckle, topo } from './organic';

const RECIPES = { stripes, dots, checker, grid, chevron, speckle, waves, camo, leopard, topo, flames, houndstooth };

export const bakePatterns = () =>
  Object.fromEntries(Object.entries(RECIPES).map(([id, draw]) => [id, draw(seeded(id))]));
