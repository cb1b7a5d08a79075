declare module '*.ttf' {
  /** Under Metro, the id of an asset. */
  const asset: number;
  export default asset;
}
