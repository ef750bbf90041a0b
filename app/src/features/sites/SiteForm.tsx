import { getSiteInputSchema } from '@shotline/core/sites/schemas';
import type { Site, SiteContent } from '@shotline/core/sites/types';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Form } from '@/components/form/Form';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { useUnitSystem } from '@/stores/preferenceStore';
import { parseSiteFormValues, refineSiteErrors, toSiteFormValues, type SiteFormValues } from './siteFormValues';

interface SiteFormProps {
  /** Omit it for a new site. */
  site?: Site;
  initialOverrides?: Partial<SiteFormValues>;
  draftKey: string;
  onSubmit(content: SiteContent, values: SiteFormValues): Promise<unknown>;
}

/** The Form that creating, editing and suggesting share. */
export function SiteForm({ site, initialOverrides, ...props }: PropsWithChildren<SiteFormProps>): ReactNode {
  const unitSystem = useUnitSystem();
  const [newSiteId] = useState(useSyncEngine().createId);
  return (
    <Form
      {...props}
      initialValues={{ ...toSiteFormValues(site?.id ?? newSiteId, unitSystem, site), ...initialOverrides }}
      schema={getSiteInputSchema(Boolean(site?.attribution))}
      toPayload={parseSiteFormValues}
      refineErrors={refineSiteErrors}
    />
  );
}
