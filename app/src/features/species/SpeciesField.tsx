import { findCatalogSpecies } from '@shotline/core/species/species';
import { useField } from 'formik';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { ModalScreen } from '@/components/ModalScreen';
import { SpeciesList } from './SpeciesList';
import { useSpeciesCatalog } from './useSpeciesCatalog';

/** A Form field whose value is a list of species ids. */
export function SpeciesField({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  const { data: catalog } = useSpeciesCatalog();
  const [{ value: speciesIds }, { error }, { setValue }] = useField<string[]>(name);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = (): void => setIsPickerOpen(false);

  function toggleSpecies(speciesId: string): void {
    void setValue(
      speciesIds.includes(speciesId) ? speciesIds.filter((id) => id !== speciesId) : [...speciesIds, speciesId],
    );
  }

  return (
    <Field label={t('species.seen')} errorText={error}>
      <ChipRow>
        {speciesIds.map((speciesId) => {
          const label = (catalog && findCatalogSpecies(catalog, speciesId))?.commonName ?? t('common.unknown');
          return (
            <Chip
              key={speciesId}
              isSelected
              icon={X}
              label={label}
              accessibilityLabel={t('species.remove', { name: label })}
              onPress={() => toggleSpecies(speciesId)}
            />
          );
        })}
        <Chip icon={Plus} label={t('species.add')} onPress={() => setIsPickerOpen(true)} />
      </ChipRow>
      {isPickerOpen && (
        <ModalScreen
          title={t('species.seen')}
          onClose={closePicker}
          footer={<Button label={t('common.done')} onPress={closePicker} />}
        >
          <SpeciesList
            getRowProps={({ id }) => ({
              role: 'button',
              onPress: () => toggleSpecies(id),
              titleAccessory: speciesIds.includes(id) && (
                <Badge tone="success" icon={Check} label={t('species.selected')} />
              ),
            })}
          />
        </ModalScreen>
      )}
    </Field>
  );
}
