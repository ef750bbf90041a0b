import { BUSINESS_TYPES, type BusinessType } from '@shotline/core/businesses/types';
import { t } from 'i18next';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Ship from 'lucide-react-native/icons/ship';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Store from 'lucide-react-native/icons/store';
import type { Choice } from '@/components/ChoiceChips';
import type { IconComponent } from '@/components/Icon';

export const BUSINESS_ICONS: Record<BusinessType, IconComponent> = {
  dive_centre: LifeBuoy,
  shop: ShoppingBag,
  boat: Ship,
  school: GraduationCap,
  other: Store,
};

export function getBusinessTypeChoices(): Choice<BusinessType>[] {
  return BUSINESS_TYPES.map((value) => ({ value, label: t(`centres.types.${value}`), icon: BUSINESS_ICONS[value] }));
}
