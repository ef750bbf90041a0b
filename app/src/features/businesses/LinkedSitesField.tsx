import { MAX_LINKED_SITES } from '@shotline/core/businesses/schemas';
import { useFormikContext } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { SitePicker } from '@/features/sites/SitePicker';

export interface LinkedSite {
  id: string;
  name: string;
}

/** Edits the enclosing Form's `sites`, and shows the payload's `siteIds` error. */
export function LinkedSitesField(): ReactNode {
  const { t } = useTranslation();
  const { values, errors, setFieldValue } = useFormikContext<{ sites: LinkedSite[]; siteIds: string }>();
  const [isPicking, setIsPicking] = useState(false);
  const getOtherSites = (siteId: string): LinkedSite[] => values.sites.filter((site) => site.id !== siteId);

  function linkSite({ siteId, siteName }: { siteId: string | null; siteName: string }): void {
    setIsPicking(false);
    if (siteId) void setFieldValue('sites', [...getOtherSites(siteId), { id: siteId, name: siteName }]);
  }

  return (
    <Field label={t('centres.sitesLabel')} errorText={errors.siteIds}>
      <ChipRow>
        {values.sites.map(({ id, name }) => (
          <Chip
            key={id}
            isSelected
            icon={X}
            label={name}
            accessibilityLabel={t('centres.unlinkSite', { name })}
            onPress={() => void setFieldValue('sites', getOtherSites(id))}
          />
        ))}
        {values.sites.length < MAX_LINKED_SITES && (
          <Chip icon={Plus} label={t('centres.linkSite')} onPress={() => setIsPicking(true)} />
        )}
      </ChipRow>
      {isPicking && <SitePicker allowsTypedName={false} onSelect={linkSite} onClose={() => setIsPicking(false)} />}
    </Field>
  );
}
