import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { FormIntro } from '@/components/form/FormIntro';
import { ListRow } from '@/components/ListRow';
import { Screen, ScrollBody } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/stores/feedbackStore';

const CREDITS = [
  { name: 'coastlines', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'placeNames', url: 'https://www.geonames.org' },
  { name: 'countryCentres', url: 'https://github.com/mledoze/countries' },
  { name: 'illustrations', url: 'https://game-icons.net' },
  { name: 'icons', url: 'https://lucide.dev' },
  { name: 'typeface', url: 'https://rsms.me/inter' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.about.title')}>
      <ScrollBody>
        <FormIntro
          title={[t('common.appName'), Constants.expoConfig?.version].filter(Boolean).join(' ')}
          message={t('settings.about.message')}
        />
        <Card title={t('settings.about.creditsTitle')} className="gap-2">
          {CREDITS.map(({ name, url }) => (
            <ListRow
              key={name}
              title={t(`settings.about.credits.${name}.source`)}
              subtitle={t(`settings.about.credits.${name}.use`)}
              onPress={() => void openURL(url).catch(showErrorToast)}
            />
          ))}
        </Card>
        <Card title={t('settings.about.speciesTitle')} className="gap-2">
          <Text color="textMuted">{t('settings.about.speciesMessage')}</Text>
        </Card>
      </ScrollBody>
    </Screen>
  );
}
