import { STAR_VALUES } from '@shotline/core/reviews/reviews';
import Star from 'lucide-react-native/icons/star';
import StarHalf from 'lucide-react-native/icons/star-half';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';

/** `value` to the nearest half star. */
export function Stars({ value, size = 15 }: { value: number; size?: number }): ReactNode {
  const { t } = useTranslation();
  const starCount = Math.round(value * 2) / 2;
  return (
    <View accessible role="img" aria-label={t('reviews.stars', { count: starCount })} className="flex-row gap-0.5">
      {STAR_VALUES.map((stars) => (
        <View key={stars}>
          <Icon icon={Star} size={size} color="rating" isFilled={stars <= starCount} />
          {stars - 0.5 === starCount && (
            <View className="absolute">
              <Icon icon={StarHalf} size={size} color="rating" isFilled />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}
