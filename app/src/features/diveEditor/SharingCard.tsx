import { VISIBILITIES } from '@shotline/core/common/visibility';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { ChoiceField, SwitchField } from '@/components/form/fields';
import { VISIBILITY_ICONS } from '@/features/dives/visibilityIcons';
import type { DiveFormValues } from './diveFormValues';

export function SharingCard(): ReactNode {
  const { t } = useTranslation();
  const { visibility } = useFormikContext<DiveFormValues>().values;
  return (
    <Card title={t('diveEditor.sharing')}>
      <ChoiceField
        name="visibility"
        label={t('dive.fields.visibility')}
        hint={t(`diveEditor.visibilityHints.${visibility}`)}
        choices={VISIBILITIES.map((value) => ({
          value,
          label: t(`dive.visibilities.${value}`),
          icon: VISIBILITY_ICONS[value],
        }))}
      />
      {visibility !== 'private' && <SwitchField name="sharedToFeed" label={t('dive.fields.sharedToFeed')} />}
    </Card>
  );
}
