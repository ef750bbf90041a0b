import { Asset } from 'expo-asset';
import type { MapAssetStore } from '@/adapters/mapTypes';

export const mapAssetStore: MapAssetStore = {
  async readAsset(moduleId) {
    const response = await fetch(Asset.fromModule(moduleId).uri);
    return new Uint8Array(await response.arrayBuffer());
  },
  async installTiles(_tileSetName, files) {
    const objectUrls: Record<string, string> = {};
    return (path) =>
      (objectUrls[path] ??= URL.createObjectURL(new Blob([new Uint8Array(files[path] ?? [])], { type: 'image/png' })));
  },
};
