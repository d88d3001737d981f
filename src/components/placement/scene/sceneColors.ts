/** The 3D scene's colours; identical in both colour schemes. */
export const sceneColors = {
  backdropCenter: '#2A7A70',
  backdropEdge: '#0C332F',
  body: '#EFE2D1',
  rimLight: '#BFF0E6',
  region: '#1F8F80',
  restTop: '#FFA948',
  restWall: '#A8500C',
  restMark: '#FFF6E8',
};
