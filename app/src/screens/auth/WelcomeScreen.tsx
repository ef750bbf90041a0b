import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { WelcomeIllustration } from '@/features/auth/WelcomeIllustration';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView bounces={false} className="bg-surface" contentContainerClassName="grow">
      <View aria-hidden className="min-h-[290px] flex-1">
        <WelcomeIllustration />
      </View>
      <View className="-mt-7 gap-3 rounded-t-[28px] bg-surface p-6" style={{ marginBottom: insets.bottom }}>
        <View className="flex-row items-center gap-3">
          <Logo size={44} />
          <Text role="heading" variant="display">
            {t('common.appName')}
          </Text>
        </View>
        <View className="mb-2 gap-1">
          <Text variant="heading">{t('auth.tagline')}</Text>
          <Text color="textMuted">{t('auth.introduction')}</Text>
        </View>
        <Button label={t('auth.createAccount')} onPress={() => router.push('/register')} />
        <Button variant="secondary" label={t('auth.signIn')} onPress={() => router.push('/sign-in')} />
      </View>
    </ScrollView>
  );
}
