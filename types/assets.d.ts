// Metro resolves each of these imports to an asset identifier.
declare module '*.flac' {
  const assetId: number;
  export default assetId;
}
declare module '*.m4a' {
  const assetId: number;
  export default assetId;
}
declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
declare module '*.webp' {
  const assetId: number;
  export default assetId;
}
