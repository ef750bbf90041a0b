import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterButtons } from '@/components/FilterButtons';
import { Field } from '@/components/form/Field';
import { SelectInput } from '@/components/SelectInput';
import { Sheet } from '@/components/Sheet';
import { useLogbook } from '@/features/dives/useLogbook';
import {
  FILTER_NAMES,
  listActiveFilterNames,
  listFilterChoices,
  type FilterName,
  type LogbookFilters,
} from './logbookFilters';

export interface LogbookFilterProps {
  filters: LogbookFilters;
  onChangeFilters(filters: LogbookFilters): void;
}

function FilterSelect({ name, filters, onChangeFilters }: LogbookFilterProps & { name: FilterName }): ReactNode {
  const { t } = useTranslation();
  const { dives } = useLogbook();
  const choices = useMemo(() => listFilterChoices(dives, name), [dives, name]);
  const label = t(`logbook.filters.${name}`);
  return (
    <Field label={label}>
      <SelectInput
        label={label}
        choices={[{ value: '', label: t(`logbook.anyChoice.${name}`) }, ...choices]}
        value={filters[name]?.value ?? ''}
        onChange={(value) => onChangeFilters({ ...filters, [name]: choices.find((choice) => choice.value === value) })}
      />
    </Field>
  );
}

export function LogbookFilterSheet({
  matchCount,
  onClose,
  ...filterProps
}: LogbookFilterProps & { matchCount: number; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('common.filters')}
      onClose={onClose}
      footer={
        <FilterButtons
          applyLabel={t('logbook.showMatches', { count: matchCount })}
          canClear={listActiveFilterNames(filterProps.filters).length > 0}
          onApply={onClose}
          onClear={() => filterProps.onChangeFilters({})}
        />
      }
    >
      {FILTER_NAMES.map((name) => (
        <FilterSelect key={name} name={name} {...filterProps} />
      ))}
    </Sheet>
  );
}
