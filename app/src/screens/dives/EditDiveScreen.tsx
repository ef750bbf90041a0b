import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { DiveForm, type DiveFormProps } from '@/features/diveEditor/DiveForm';
import { toFormValues, type DiveFormValues } from '@/features/diveEditor/diveFormValues';
import { useIsLogbookLoading, useLogbook } from '@/features/dives/useLogbook';
import { useLocalRecord } from '@/hooks/useSyncEngine';
import { useUnitSystem } from '@/stores/preferenceStore';

/** Edits a saved dive or a draft. */
export function EditDiveScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const unitSystem = useUnitSystem();
  const isLoading = useIsLogbookLoading();
  const dive = useLogbook().findDive(id);
  const draftValues = useLocalRecord('diveDrafts', id)?.formValues as DiveFormValues | undefined;
  // Captured once, so that a sync or a deletion on another device does not change the open form.
  const [formProps, setFormProps] = useState<DiveFormProps | null>(null);
  if (formProps?.diveId === id) return <DiveForm {...formProps} />;

  const initialValues = dive ? toFormValues(dive, unitSystem) : draftValues;
  if (initialValues) setFormProps({ diveId: id, draftKey: `dive/${id}`, initialValues, baseDive: dive });
  return (
    <Screen title={t('diveEditor.editTitle')}>{isLoading ? <Skeleton className="p-4" /> : <NotFoundState />}</Screen>
  );
}
