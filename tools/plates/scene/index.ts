export {
  addBlade,
  addTexturedBlade,
  createOutline,
  createTextureMaterial,
  sampleTexture,
  type BladeCurvature,
  type Texture,
} from './blades.ts';
export { measureBounds, measureExtent } from './bounds.ts';
export { createArc, createBezier, createCurve, createSpline, getTangent, type Curve } from './curve.ts';
export { addFigure } from './layout.ts';
export { applyDensity } from './lighting.ts';
export type { Material, SurfacePoint } from './material.ts';
export { renderScene } from './renderScene.ts';
export { addInset, renderPlate, renderWithInset } from './renderPlate.ts';
export { getSpherePoints, GOLDEN_ANGLE_DEGREES } from './scatter.ts';
export { Scene } from './scene.ts';
export { addEllipsoid, addLathe, addTube } from './solids.ts';
export {
  addForkingStalk,
  addStalkFork,
  getCentroid,
  type Attachment,
  type StalkBranching,
} from './stalks.ts';
export type { Pose } from './transform.ts';
export * from './vector.ts';
