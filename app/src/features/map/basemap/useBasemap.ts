import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { unzipSync } from 'fflate';
import { useContext } from 'react';
import type { MapAssetStore, TileUriResolver } from '@/adapters/mapTypes';
import { useAdapters } from '@/hooks/useAppServices';
import { ColorSchemeContext } from '@/hooks/useColors';
import { MAP_COLORS } from '@/theme/mapColors';
import type { ColorScheme } from '@/theme/tokens';
import darkRasterAsset from '../../../../assets/map/raster-dark.zip';
import lightRasterAsset from '../../../../assets/map/raster-light.zip';
import vectorAsset from '../../../../assets/map/vector.zip';
import { openVectorArchive, type VectorArchive } from './vectorArchive';

interface Basemap extends VectorArchive {
  getTileUri: TileUriResolver;
}

async function loadBasemap(assetStore: MapAssetStore, colorScheme: ColorScheme): Promise<Basemap> {
  const [rasterBytes, vectorBytes] = await Promise.all([
    assetStore.readAsset(colorScheme === 'dark' ? darkRasterAsset : lightRasterAsset),
    assetStore.readAsset(vectorAsset),
  ]);
  return {
    ...openVectorArchive(vectorBytes, MAP_COLORS[colorScheme]),
    getTileUri: await assetStore.installTiles(colorScheme, unzipSync(rasterBytes)),
  };
}

/** The bundled map in the current colour scheme. */
export function useBasemap(): UseQueryResult<Basemap> {
  const { mapAssetStore } = useAdapters();
  const colorScheme = useContext(ColorSchemeContext);
  return useQuery({
    queryKey: ['basemap', colorScheme],
    queryFn: () => loadBasemap(mapAssetStore, colorScheme),
    staleTime: 'static',
    meta: { isTransient: true },
  });
}
