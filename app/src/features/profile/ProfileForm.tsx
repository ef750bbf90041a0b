import { matchesSearch } from '@shotline/core/common/text';
import { parseDiveCount } from '@shotline/core/members/diveCount';
import { profileInputSchema } from '@shotline/core/members/schemas';
import { useField } from 'formik';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/ChoiceChips';
import { NumberField, SelectField, TextField, type TextFieldProps } from '@/components/form/fields';
import { Form } from '@/components/form/Form';
import { FormScreen } from '@/components/form/FormScreen';
import { useSaveAccount } from '@/features/members/useSaveAccount';
import { useAccount } from '@/hooks/useAccount';
import { COUNTRY_CHOICES } from '@/lib/countryChoices';
import { AvatarField } from './AvatarField';

const COMMON_AGENCIES = ['PADI', 'SSI', 'CMAS', 'NAUI', 'BSAC', 'SDI', 'TDI', 'RAID', 'GUE'];

/** Free text, with the common values as chips. Typing narrows the chips. */
function SuggestedTextField({ suggestions, ...props }: TextFieldProps & { suggestions: string[] }): ReactNode {
  const { t } = useTranslation();
  const [{ value }, , { setValue }] = useField<string>(props.name);
  const matches = suggestions.filter((suggestion) => matchesSearch(suggestion, value));
  const visibleSuggestions = matches.length === 0 || suggestions.includes(value) ? suggestions : matches;
  return (
    <View className="gap-1">
      <TextField autoCorrect={false} placeholder={t('profile.suggestionPlaceholder')} {...props} />
      <View className="-mx-4">
        <ChoiceChips
          isScrollable
          label={props.label}
          choices={visibleSuggestions.map((suggestion) => ({ value: suggestion, label: suggestion }))}
          value={value}
          onChange={(suggestion) => void setValue(suggestion)}
        />
      </View>
    </View>
  );
}

/** The screen body of Profile setup and the profile editor. `children` are shown above the fields. */
export function ProfileForm({
  onSaved,
  children,
  ...screenProps
}: ComponentProps<typeof FormScreen> & { onSaved?(): void }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const saveAccount = useSaveAccount();
  return (
    <Form
      draftKey="profile"
      initialValues={{
        displayName: account.displayName,
        avatarKey: account.avatarKey,
        countryCode: account.countryCode,
        certLevel: account.certLevel ?? '',
        agency: account.agency ?? '',
        priorDiveCount: String(account.priorDiveCount || ''),
      }}
      schema={profileInputSchema}
      toPayload={(values) => ({
        ...values,
        countryCode: values.countryCode ?? undefined,
        priorDiveCount: parseDiveCount(values.priorDiveCount),
      })}
      onSubmit={(update) => saveAccount(update).then(onSaved)}
    >
      <FormScreen {...screenProps}>
        {children}
        <Card>
          <AvatarField />
          <TextField name="displayName" label={t('profile.displayName')} autoComplete="name" autoCapitalize="words" />
          <SelectField name="countryCode" label={t('profile.homeCountry')} choices={COUNTRY_CHOICES} />
        </Card>
        <Card title={t('profile.yourDiving')}>
          <SuggestedTextField
            name="certLevel"
            label={t('profile.certLevel')}
            autoCapitalize="words"
            suggestions={Object.values(t('profile.certLevels', { returnObjects: true }))}
          />
          <SuggestedTextField
            name="agency"
            label={t('profile.agency')}
            autoCapitalize="characters"
            suggestions={COMMON_AGENCIES}
          />
          <NumberField
            name="priorDiveCount"
            label={t('profile.priorDiveCount')}
            hint={t('profile.priorDiveCountHint')}
            keyboardType="number-pad"
          />
        </Card>
      </FormScreen>
    </Form>
  );
}
