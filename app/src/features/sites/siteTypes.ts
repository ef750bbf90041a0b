import { SITE_TYPES, type SiteType } from '@shotline/core/sites/types';
import { t } from 'i18next';
import Anchor from 'lucide-react-native/icons/anchor';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Fish from 'lucide-react-native/icons/fish';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import type { Choice } from '@/components/ChoiceChips';
import type { IconComponent } from '@/components/Icon';

export const SITE_TYPE_ICONS: Record<SiteType, IconComponent> = {
  reef: Fish,
  wreck: Anchor,
  wall: BrickWall,
  cave: Mountain,
  other: MapPin,
};

export function listSiteTypeChoices(): Choice<SiteType>[] {
  return SITE_TYPES.map((value) => ({ value, label: t(`sites.types.${value}`), icon: SITE_TYPE_ICONS[value] }));
}
