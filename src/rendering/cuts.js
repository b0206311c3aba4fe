// A cut says where each point of a piece lies on its cloth. The bake fits it; the panel's shader evaluates it.

/** A baked cut as the shader's first uniforms. */
export const cutUniforms = ({ frame, along, across, grainTurn }) => [
  ...frame,
  ...along,
  ...across,
  ...[Math.cos(grainTurn), Math.sin(grainTurn), -Math.sin(grainTurn), Math.cos(grainTurn)],
];
