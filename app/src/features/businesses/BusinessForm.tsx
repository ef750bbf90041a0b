import { businessInputSchema, type BusinessInput } from '@shotline/core/businesses/schemas';
import type { Business, BusinessType } from '@shotline/core/businesses/types';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { ChoiceField, SelectField, TextField } from '@/components/form/fields';
import { Form } from '@/components/form/Form';
import { FormScreen } from '@/components/form/FormScreen';
import { PositionField } from '@/features/map/PositionField';
import { formatPositionInput, refinePositionErrors, toPositionPayload } from '@/features/map/positionForm';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { COUNTRY_CHOICES } from '@/lib/countryChoices';
import { navigateBack } from '@/lib/navigation';
import { saveBusiness } from '@/services/businesses';
import { getBusinessTypeChoices } from './businessTypes';
import { LinkedSitesField, type LinkedSite } from './LinkedSitesField';

interface BusinessValues extends Record<'id' | 'name' | 'position' | 'phone' | 'website' | 'hours', string> {
  type: BusinessType;
  countryCode: string | null;
  sites: LinkedSite[];
}

function toValues(id: string, business: Business | undefined): BusinessValues {
  return {
    id,
    name: business?.name ?? '',
    type: business?.type ?? 'dive_centre',
    position: formatPositionInput(business),
    countryCode: business?.countryCode ?? null,
    phone: business?.phone ?? '',
    website: business?.website ?? '',
    hours: business?.hours ?? '',
    sites: business?.sites.map((site) => ({ id: site.id, name: site.name })) ?? [],
  };
}

/** The schema refuses a null `countryCode` before the payload is sent. */
function toPayload({ id, position, sites, ...values }: BusinessValues): BusinessInput {
  return { ...values, ...toPositionPayload(position), siteIds: sites.map((site) => site.id) } as BusinessInput;
}

/** Adds a business, or edits `business`. */
export function BusinessForm({ business }: { business?: Business }): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const queryClient = useQueryClient();

  async function submitBusiness(input: BusinessInput, { id }: BusinessValues): Promise<void> {
    queryClient.setQueryData(['businesses', id], await saveBusiness(engine.http, id, input));
    void queryClient.invalidateQueries({ queryKey: ['businesses'] });
    if (business) navigateBack();
    else router.replace(`/centres/${id}`);
  }

  return (
    <Form
      draftKey={`business/${business?.id ?? 'new'}`}
      schema={businessInputSchema}
      initialValues={toValues(business?.id ?? engine.createId(), business)}
      toPayload={toPayload}
      refineErrors={refinePositionErrors}
      onSubmit={submitBusiness}
    >
      <FormScreen title={t(business ? 'centres.edit' : 'centres.new')} submitLabel={t('centres.save')}>
        <Card>
          <TextField name="name" label={t('centres.name')} autoCapitalize="words" />
          <ChoiceField name="type" label={t('centres.type')} choices={getBusinessTypeChoices()} />
        </Card>
        <Card title={t('centres.location')}>
          <PositionField label={t('centres.coordinates')} />
          <SelectField name="countryCode" label={t('map.country')} choices={COUNTRY_CHOICES} />
        </Card>
        <Card title={t('centres.contact')}>
          <TextField name="phone" label={t('centres.phone')} keyboardType="phone-pad" />
          <TextField
            name="website"
            label={t('centres.website')}
            placeholder={t('centres.websiteExample')}
            keyboardType="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <TextField
            name="hours"
            label={t('centres.hours')}
            placeholder={t('centres.hoursExample')}
            multiline
            lineCount={2}
          />
        </Card>
        <Card title={t('centres.sites')}>
          <LinkedSitesField />
        </Card>
      </FormScreen>
    </Form>
  );
}
