import { getPhoneUrl, getWebsiteUrl } from '@shotline/core/businesses/contact';
import type { Business } from '@shotline/core/businesses/types';
import { openURL } from 'expo-linking';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { showToast } from '@/stores/feedbackStore';

/** Call and website actions, and opening hours. Renders nothing when the business has none of them. */
export function ContactCard({ business: { phone, website, hours, countryCode } }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  if (!phone && !website && !hours) return null;
  const links = [
    { title: t('centres.call'), icon: Phone, text: phone ?? '', url: getPhoneUrl(phone ?? '', countryCode) },
    {
      title: t('centres.website'),
      icon: Globe,
      text: website?.replace(/^https?:\/\//, ''),
      url: getWebsiteUrl(website ?? ''),
    },
  ];
  return (
    <Card className="py-3">
      {links.map(
        ({ title, icon, text, url }) =>
          url !== null && (
            <ListRow
              key={title}
              title={title}
              subtitle={text}
              leading={<IconCircle icon={icon} />}
              onPress={() => void openURL(url).catch(() => showToast(t('centres.openFailed', { text })))}
            />
          ),
      )}
      {hours !== null && (
        <View className="flex-row gap-3 py-0.5">
          <IconCircle icon={Clock} />
          <View className="flex-1">
            <Text variant="strong">{t('centres.hours')}</Text>
            <Text variant="caption">{hours}</Text>
          </View>
        </View>
      )}
    </Card>
  );
}
