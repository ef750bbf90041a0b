import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { ScreenBannerContext } from '@/components/Screen';
import { useLiveChats } from '@/features/chat/useLiveChats';
import { useLiveNotifications } from '@/features/notifications/useNotifications';
import { ReportDialog } from '@/features/reports/ReportDialog';
import { ConnectionBanner } from '@/features/shell/ConnectionBanner';
import { useAccount } from '@/hooks/useAccount';
import { AccountProvider } from '@/providers/AccountProvider';
import { ProfileSetupScreen } from '@/screens/members/ProfileSetupScreen';
import { useSessionStore } from '@/stores/sessionStore';

const CONNECTION_BANNER = <ConnectionBanner />;

function AccountNavigator(): ReactNode {
  const { displayName } = useAccount();
  useLiveNotifications();
  useLiveChats();
  if (displayName === '') return <ProfileSetupScreen />;
  return <Stack screenOptions={{ headerShown: false }} />;
}

/** The layout of every screen that needs an account. */
export function AccountLayout(): ReactNode {
  const account = useSessionStore((state) => state.account);
  if (!account) return null;
  return (
    <AccountProvider key={account.id} account={account}>
      <ScreenBannerContext value={CONNECTION_BANNER}>
        <Portal.Host>
          <AccountNavigator />
          <ReportDialog />
        </Portal.Host>
      </ScreenBannerContext>
    </AccountProvider>
  );
}
