import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@shotline/core/geo/mercator';
import type { Camera } from '@shotline/core/geo/types';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { NEARBY_ZOOM } from './cameras';
import { requestLocationWithFeedback, useUserLocation } from './useUserLocation';

/** Zoom and my-position buttons at the top right of a map. */
export function MapControls({ camera, onMove }: { camera: Camera; onMove(camera: Camera): void }): ReactNode {
  const { t } = useTranslation();
  const { isLocating, unavailableReason } = useUserLocation();
  const zoom = Math.round(camera.zoom);

  async function showUserPosition(): Promise<void> {
    const position = await requestLocationWithFeedback();
    if (position) onMove({ ...position, zoom: Math.max(zoom, NEARBY_ZOOM) });
  }

  return (
    <View pointerEvents="box-none" className="absolute right-3 top-3 gap-2">
      <IconButton
        icon={Plus}
        label={t('map.zoomIn')}
        isDisabled={zoom >= MAX_MAP_ZOOM}
        onPress={() => onMove({ ...camera, zoom: zoom + 1 })}
      />
      <IconButton
        icon={Minus}
        label={t('map.zoomOut')}
        isDisabled={zoom <= MIN_MAP_ZOOM}
        onPress={() => onMove({ ...camera, zoom: zoom - 1 })}
      />
      <IconButton
        icon={unavailableReason ? LocateOff : LocateFixed}
        color={unavailableReason ? 'textMuted' : 'primaryText'}
        label={t('map.showUserLocation')}
        isDisabled={isLocating}
        onPress={() => void showUserPosition()}
      />
    </View>
  );
}
