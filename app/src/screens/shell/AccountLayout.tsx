import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { ScreenBannerContext } from '@/components/Screen';
import { useLiveChats } from '@/features/chat/useLiveChats';
import { useLiveNotifications } from '@/features/notifications/useNotifications';
import { ReportDialog } from '@/features/reports/ReportDialog';
import { ConnectionBanner } from '@/features/shell/ConnectionBanner';
import { useAccount } from '@/hooks/useAccount';
import { cn } from '@/lib/classNames';
import { AccountProvider } from '@/providers/AccountProvider';
import { ProfileSetupScreen } from '@/screens/members/ProfileSetupScreen';
import { useHasOverlay } from '@/stores/overlayStore';
import { useSessionStore } from '@/stores/sessionStore';

const CONNECTION_BANNER = <ConnectionBanner />;
const SCREEN_STACK = <Stack screenOptions={{ headerShown: false }} />;

function AccountNavigator(): ReactNode {
  const needsProfile = useAccount().displayName === '';
  const hasOverlay = useHasOverlay();
  useLiveNotifications();
  useLiveChats();
  // The Stack stays mounted under Profile setup: without it the router loses the current path.
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={needsProfile || undefined}
        // Phones ignore an overlay's aria-modal.
        accessibilityElementsHidden={hasOverlay}
        importantForAccessibility={hasOverlay ? 'no-hide-descendants' : 'auto'}
        className={cn('flex-1', needsProfile && 'web:invisible')}
      >
        {SCREEN_STACK}
      </View>
      {needsProfile && (
        <View className="absolute inset-0">
          <ProfileSetupScreen />
        </View>
      )}
    </>
  );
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
