import { useFormikContext } from 'formik';
import MapIcon from 'lucide-react-native/icons/map';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/form/Field';
import { IconButton } from '@/components/IconButton';
import { PickerButton } from '@/components/SelectInput';
import { SitePicker } from '@/features/sites/SitePicker';
import type { DiveFormValues } from './diveFormValues';

export function SiteField(): ReactNode {
  const { t } = useTranslation();
  const { values, errors, setValues } = useFormikContext<DiveFormValues>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('dive.fields.site');
  const errorText = errors.siteName ?? errors.siteId;

  function selectSite({ siteId, siteName }: Pick<DiveFormValues, 'siteId' | 'siteName'>): void {
    void setValues((currentValues) => ({ ...currentValues, siteId, siteName }));
    setIsPickerOpen(false);
  }

  return (
    <Field label={label} errorText={errorText}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <PickerButton
            label={label}
            valueText={values.siteName ?? undefined}
            placeholder={t('diveEditor.sitePlaceholder')}
            icon={MapIcon}
            hasError={errorText !== undefined}
            onPress={() => setIsPickerOpen(true)}
          />
        </View>
        {(values.siteName ?? values.siteId) !== null && (
          <IconButton
            icon={X}
            color="textMuted"
            label={t('form.clearField', { label })}
            onPress={() => selectSite({ siteId: null, siteName: null })}
          />
        )}
      </View>
      {isPickerOpen && <SitePicker onSelect={selectSite} onClose={() => setIsPickerOpen(false)} />}
    </Field>
  );
}
