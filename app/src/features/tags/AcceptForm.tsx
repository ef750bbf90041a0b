import { buildCopyFields } from '@shotline/core/dives/diveCopy';
import { diveFieldsSchema } from '@shotline/core/dives/schemas';
import type { Dive, DiveFields } from '@shotline/core/dives/types';
import { useFormikContext } from 'formik';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Form } from '@/components/form/Form';
import { SectionHeading } from '@/components/SectionHeading';
import { SwitchRow } from '@/components/SwitchRow';
import { FigureRow } from '@/features/diveEditor/FigureRow';
import { refineFigureErrors } from '@/features/diveEditor/figureValues';
import { GasChips } from '@/features/diveEditor/GasCard';
import { getShortName } from '@/features/members/memberText';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { useUnitSystem } from '@/stores/preferenceStore';
import { acceptTag } from '@/sync/dives/tagResponses';
import {
  createAcceptValues,
  PERSONAL_FIGURE_NAMES,
  toCopyOptions,
  togglePersonalFields,
  type AcceptFormValues,
} from './acceptFormValues';

export function OwnFigureFields({ source }: { source: Dive }): ReactNode {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<AcceptFormValues>();
  const hasPersonalFields = source.suit !== null || PERSONAL_FIGURE_NAMES.some((name) => source[name] !== null);
  return (
    <View className="gap-2">
      <SectionHeading title={t('tags.ownFigures')} />
      <FigureRow names={['maxDepthM', 'durationMin']} />
      <FigureRow names={PERSONAL_FIGURE_NAMES} />
      {hasPersonalFields && (
        <SwitchRow
          label={t('tags.copyPersonalFields', { name: getShortName(source.owner) })}
          value={values.includePersonalFields}
          onChange={() => void setValues(togglePersonalFields(values, source))}
        />
      )}
      <SectionHeading title={t('dive.fields.gas')} accessory={<GasChips />} />
      <FigureRow names={values.gas === 'air' ? ['tankL'] : ['tankL', 'o2Pct']} />
    </View>
  );
}

/** Copies `source` into the logbook with the member's own figures. */
export function AcceptForm({
  source,
  onAccepted,
  children,
}: PropsWithChildren<{ source: Dive; onAccepted(diveId: string): void }>): ReactNode {
  const engine = useSyncEngine();
  return (
    <Form<AcceptFormValues, DiveFields>
      initialValues={createAcceptValues(source, useUnitSystem())}
      toPayload={(values) => buildCopyFields(source, toCopyOptions(values, source))}
      schema={diveFieldsSchema}
      refineErrors={refineFigureErrors}
      onSubmit={(_fields, values) => acceptTag(engine, source, toCopyOptions(values, source)).then(onAccepted)}
      draftKey={`tag/${source.id}`}
    >
      {children}
    </Form>
  );
}
