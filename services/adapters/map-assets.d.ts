/** The files that `npm run map:build` writes. Metro resolves each to an asset reference. */
declare module '@/build/map/*' {
  const assetReference: number;
  export default assetReference;
}
