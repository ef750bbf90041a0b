import { formatPhone } from '@shotline/core/members/contactDetails';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Screen, ScrollBody } from '@/components/Screen';
import { useSignOut } from '@/features/auth/useSignOut';
import { MemberRow } from '@/features/members/MemberRow';
import { DisplayCard } from '@/features/settings/DisplayCard';
import { ExportCard } from '@/features/settings/ExportCard';
import { LocationPermissionRow } from '@/features/settings/LocationPermissionRow';
import { SettingsRow } from '@/features/settings/SettingsRow';
import { useAccount } from '@/hooks/useAccount';
import { joinDetails } from '@/lib/textFormat';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const signOut = useSignOut();
  const phoneText = account.phone
    ? joinDetails([formatPhone(account.phone), !account.isPhoneConfirmed && t('settings.phone.unconfirmed')])
    : t('settings.phone.none');
  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <Card className="py-3">
          <MemberRow member={account} subtitle={account.email} onPress={() => router.push('/profile/edit')} />
        </Card>
        <DisplayCard />
        <Card title={t('settings.signInAndPrivacy')} className="gap-2">
          <SettingsRow
            icon={Smartphone}
            title={t('settings.phone.title')}
            subtitle={phoneText}
            onPress={() => router.push('/settings/phone')}
          />
          <SettingsRow
            icon={KeyRound}
            title={t('settings.password.title')}
            onPress={() => router.push('/settings/password')}
          />
          <SettingsRow
            icon={Ban}
            title={t('settings.blocked.title')}
            onPress={() => router.push('/settings/blocked')}
          />
          <LocationPermissionRow />
        </Card>
        <ExportCard title={t('settings.export.title')} />
        <Card className="gap-2 py-3">
          <SettingsRow icon={Info} title={t('settings.about.title')} onPress={() => router.push('/settings/about')} />
          <SettingsRow icon={LogOut} role="button" title={t('settings.signOut')} onPress={signOut} />
          <SettingsRow
            icon={Trash}
            isDestructive
            title={t('settings.deletion.title')}
            onPress={() => router.push('/settings/delete-account')}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
