/// <reference types="expo/types/metro-require" />

declare module '*.png' {
  const assetId: number;
  export default assetId;
}
