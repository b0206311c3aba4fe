import canvas from '../../assets/tiles/canvas.webp';
import carbon from '../../assets/tiles/carbon.webp';
import foam from '../../assets/tiles/foam.webp';
import knit from '../../assets/tiles/knit.webp';
import lace from '../../assets/tiles/lace.webp';
import leather from '../../assets/tiles/leather.webp';
import mesh from '../../assets/tiles/mesh.webp';
import metallic from '../../assets/tiles/metallic.webp';
import rubber from '../../assets/tiles/rubber.webp';
import suede from '../../assets/tiles/suede.webp';

/**
 * `textureAsset` is a grey tile, or null for a material with no grain. `grain` lays it on the cloth: `span` units
 * wide, turned by `angle` degrees, and weakened to `onWhite` on a white panel, where full shadows would look dirty.
 * A weave with a `pitch`, in units from thread to thread, fades in a picture too small to show its threads.
 * `sheen` is how much of the shoe's highlights the material returns. A panel's perforations show only on one
 * that `takesPunch`: cloth would fray.
 */
export const MATERIALS = [
  {
    id: 'leather',
    name: 'Leather',
    isPro: false,
    textureAsset: leather,
    grain: { span: 200, angle: -8, onWhite: 0.85 },
    sheen: 1,
    takesPunch: true,
    specNote:
      'Tumbled leather. Strip the factory finish with deglazer. Brush 3–5 thin coats of acrylic leather paint, ' +
      '15 minutes apart. Cure for 24 hours, then seal with a satin acrylic finisher.',
  },
  {
    id: 'canvas',
    name: 'Canvas',
    isPro: false,
    textureAsset: canvas,
    grain: { span: 180, angle: -12, onWhite: 0.7, pitch: 5 },
    sheen: 0.4,
    specNote:
      'Plain-weave cotton. Wash and dry; do not deglaze. Mix acrylic paint 1:1 with fabric medium and work 2–3 coats ' +
      'into the weave. Heat-set each coat, then spray with water repellent.',
  },
  {
    id: 'mesh',
    name: 'Mesh',
    isPro: false,
    textureAsset: mesh,
    grain: { span: 116, angle: -14, onWhite: 0.62 },
    sheen: 0.55,
    specNote:
      'Polyester spacer mesh. Clean with isopropyl alcohol and stuff the shoe. Airbrush light coats of acrylic paint ' +
      'mixed 1:1 with fabric medium, keeping the holes open. Heat-set on low; no finisher.',
  },
  {
    id: 'suede',
    name: 'Suede',
    isPro: false,
    textureAsset: suede,
    grain: { span: 380, angle: -20, onWhite: 0.34 },
    sheen: 0.25,
    takesPunch: true,
    specNote:
      'Short-nap suede. Dry-brush and mask the edges. Use suede dye, as paint stiffens the nap; dye only darkens, so ' +
      'start from a paler base. Dry for 24 hours, brush the nap up and spray with suede protector.',
  },
  {
    id: 'knit',
    name: 'Knit',
    isPro: true,
    textureAsset: knit,
    grain: { span: 128, angle: 13, onWhite: 0.65 },
    sheen: 0.4,
    specNote:
      'Stretch knit. Wash, dry and stuff to its worn shape. Dab on acrylic paint mixed 1:1 with fabric medium, in ' +
      'thin coats, as the yarn wicks past tape. Heat-set on low and flex between coats; no finisher.',
  },
  {
    id: 'patent',
    name: 'Patent',
    isPro: true,
    textureAsset: null,
    sheen: 0.3,
    takesPunch: true,
    specNote:
      'Coated high-gloss leather. Sand dull with 400 then 800 grit, deglaze and add adhesion promoter. Airbrush 4–6 ' +
      'thin coats of acrylic leather paint. Cure for 48 hours, then spray 2–3 coats of high-gloss finisher.',
  },
  {
    id: 'metallic',
    name: 'Metallic',
    isPro: true,
    textureAsset: metallic,
    grain: { span: 256, angle: -10, onWhite: 0.9 },
    sheen: 1,
    takesPunch: true,
    specNote:
      'Foil-finish leather. Deglaze and lay a solid base coat near the final colour. Stir metallic leather paint ' +
      'often and apply 3–4 thin coats in one direction. Seal with gloss finisher, as matte dulls the flake.',
  },
  {
    id: 'carbon',
    name: 'Carbon',
    isPro: true,
    textureAsset: carbon,
    grain: { span: 66, angle: 0, onWhite: 0.8 },
    sheen: 1.1,
    specNote:
      '2×2 twill, best on panels that do not flex. Scuff with 800 grit and add adhesion promoter. Lay a dark base, ' +
      'then airbrush the colour at a low angle through a twill stencil. Seal with a flexible gloss clear coat.',
  },
];

/** How a panel looks with no material. */
export const FINISHES = [
  { id: 'smooth', name: 'smooth synthetic', textureAsset: null, sheen: 0.8, takesPunch: true },
  { id: 'foam', name: 'foam', textureAsset: foam, grain: { span: 256, angle: 0, onWhite: 0.7 }, sheen: 0.7 },
  { id: 'rubber', name: 'rubber', textureAsset: rubber, grain: { span: 256, angle: 0, onWhite: 0.7 }, sheen: 0.65 },
  { id: 'lace', name: 'woven textile', textureAsset: lace, grain: { span: 112, angle: 0, onWhite: 0.7 }, sheen: 0.5 },
];

export const findMaterial = (id) => MATERIALS.find((material) => material.id === id);

export const findFinish = (id) => FINISHES.find((finish) => finish.id === id);

/** A material or a plain finish. */
export const findTexture = (id) => findMaterial(id) ?? findFinish(id);
