import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import type { MapAssetStore } from '../mapTypes';

/** File operations are synchronous, so the loop yields to the event loop after this many. */
const FILES_PER_BATCH = 50;

export const mapAssetStore: MapAssetStore = {
  async readAsset(moduleId) {
    const asset = await Asset.fromModule(moduleId).downloadAsync();
    return new File(asset.localUri ?? asset.uri).bytes();
  },
  async installTiles(tileSetName, files) {
    const directory = new Directory(Paths.cache, 'map-tiles', tileSetName);
    for (const [index, [path, bytes]] of Object.entries(files).entries()) {
      const file = new File(directory, path);
      // The system can purge single cache files, and an app update can change a tile.
      if (!file.exists || file.size !== bytes.length) {
        file.create({ intermediates: true, overwrite: true });
        file.write(bytes);
      }
      if (index % FILES_PER_BATCH === 0) await new Promise((resolve) => setTimeout(resolve));
    }
    return (path) => `${directory.uri.replace(/\/$/, '')}/${path}`;
  },
};
