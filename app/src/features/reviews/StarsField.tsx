import { STAR_VALUES } from '@shotline/core/reviews/reviews';
import { useField } from 'formik';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Field } from '@/components/form/Field';
import type { NamedFieldProps } from '@/components/form/fields';
import { Icon } from '@/components/Icon';

/** The value is 0 until a star is chosen. */
export function StarsField({ name, label }: NamedFieldProps): ReactNode {
  const { t } = useTranslation();
  const [{ value }, { error }, { setValue }] = useField<number>(name);
  return (
    <Field
      label={label}
      hint={t('reviews.starHints', { returnObjects: true })[value]}
      errorText={error && t('reviews.starsRequired')}
    >
      <View role="radiogroup" aria-label={label} className="-ml-1.5 flex-row">
        {STAR_VALUES.map((stars) => (
          <Pressable
            key={stars}
            role="radio"
            aria-label={t('reviews.stars', { count: stars })}
            aria-checked={stars === value}
            onPress={() => void setValue(stars)}
            className="h-12 w-12 items-center justify-center active:opacity-70"
          >
            <Icon icon={Star} size={34} color={stars <= value ? 'rating' : 'textMuted'} isFilled={stars <= value} />
          </Pressable>
        ))}
      </View>
    </Field>
  );
}
