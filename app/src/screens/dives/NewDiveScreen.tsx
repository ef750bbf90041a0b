import { UUID_PATTERN } from '@shotline/core/common/schemas';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { DiveForm, type DiveFormProps } from '@/features/diveEditor/DiveForm';
import { createEmptyFormValues, createNextDiveValues } from '@/features/diveEditor/diveFormValues';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { useUnitSystem } from '@/stores/preferenceStore';
import { getLogbook } from '@/sync/dives/logbook';

export function NewDiveScreen(): ReactNode {
  const {
    siteId = '',
    siteName,
    previousDiveId = '',
  } = useLocalSearchParams<{
    siteId?: string;
    siteName?: string;
    previousDiveId?: string;
  }>();
  const engine = useSyncEngine();
  const unitSystem = useUnitSystem();
  const [formProps] = useState((): DiveFormProps => {
    const previousDive = getLogbook(engine.store).findDive(previousDiveId);
    return {
      diveId: engine.createId(),
      draftKey: `dive/new/${previousDiveId || siteId}`,
      initialValues: {
        ...(previousDive ? createNextDiveValues(previousDive, unitSystem) : createEmptyFormValues(unitSystem)),
        siteId: UUID_PATTERN.test(siteId) ? siteId : null,
        siteName: siteName || null,
      },
    };
  });
  return <DiveForm {...formProps} />;
}
