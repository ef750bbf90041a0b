import type { Coordinates } from '@shotline/core/geo/types';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconComponent } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ModalScreen } from '@/components/ModalScreen';
import { NEARBY_ZOOM } from './cameras';
import { MapCanvas } from './MapCanvas';
import { useMapController } from './useMapController';

interface MiniMapProps {
  position: Coordinates;
  label: string;
  icon?: IconComponent;
  zoom?: number;
}

function SinglePlaceMap({
  position: { lat, lng },
  label,
  icon,
  zoom = NEARBY_ZOOM,
  isExpanded,
}: MiniMapProps & { isExpanded: boolean }): ReactNode {
  const controller = useMapController({ lat, lng, zoom });
  return (
    <MapCanvas
      controller={controller}
      markers={[{ id: 'place', lat, lng, label, icon, isSelected: true }]}
      isInteractive={isExpanded}
      className={isExpanded ? 'flex-1' : 'h-44 rounded-card border border-border'}
    />
  );
}

/** A still map of one place, with a button that opens it full screen. */
export function MiniMap(props: MiniMapProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <SinglePlaceMap key={`${props.position.lat}/${props.position.lng}`} {...props} isExpanded={false} />
      <IconButton
        icon={Maximize}
        label={t('map.expand')}
        onPress={() => setIsExpanded(true)}
        className="absolute right-3 top-3"
      />
      {isExpanded && (
        <ModalScreen title={props.label} onClose={() => setIsExpanded(false)}>
          <SinglePlaceMap {...props} isExpanded />
        </ModalScreen>
      )}
    </View>
  );
}
