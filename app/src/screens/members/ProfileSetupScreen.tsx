import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { useSignOut } from '@/features/auth/useSignOut';
import { ProfileForm } from '@/features/profile/ProfileForm';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <ProfileForm
      title={t('profile.setupTitle')}
      submitLabel={t('profile.finishSetup')}
      leading={<Logo size={38} />}
      actions={<IconButton icon={LogOut} label={t('settings.signOut')} onPress={signOut} />}
    >
      <Text color="textMuted">{t('profile.setupMessage')}</Text>
    </ProfileForm>
  );
}
