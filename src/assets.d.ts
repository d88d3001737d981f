/** Metro resolves an asset import to its numeric module id. */
declare module '*.tflite' {
  const assetId: number;
  export default assetId;
}
