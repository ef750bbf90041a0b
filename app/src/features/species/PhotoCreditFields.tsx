import type { Species } from '@shotline/core/species/species';
import { useField } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, FieldRow } from '@/components/form/Field';
import { TextInput } from '@/components/TextInput';

const CREDIT_KEYS = ['author', 'licence'] as const;

/** Author and licence inputs for each photo in the Form field `name`. */
export function PhotoCreditFields({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  const [{ value: photos }, { error }, { setValue }] = useField<Partial<Species['photos'][number]>[]>(name);
  return photos.map((photo, index) => (
    <FieldRow key={photo.storageKey}>
      {CREDIT_KEYS.map((key) => {
        const label = t(`species.${key}`, { position: index + 1 });
        return (
          <Field key={key} label={label} className="flex-1">
            <TextInput
              label={label}
              value={photo[key] ?? ''}
              error={error !== undefined && !photo[key]?.trim()}
              onChangeText={(text) =>
                void setValue(photos.map((other) => (other === photo ? { ...photo, [key]: text } : other)))
              }
            />
          </Field>
        );
      })}
    </FieldRow>
  ));
}
