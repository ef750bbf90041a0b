import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center gap-3 p-6">
      <Logo size={96} />
      <Text role="heading" variant="display">
        {t('common.appName')}
      </Text>
      <Button label={t('auth.createAccount')} onPress={() => router.push('/register')} />
      <Button variant="secondary" label={t('auth.signIn')} onPress={() => router.push('/sign-in')} />
    </View>
  );
}
