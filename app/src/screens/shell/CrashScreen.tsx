import type { ErrorBoundaryProps } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { useAdapters } from '@/hooks/useAppServices';
import { ThemeProvider } from '@/providers/ThemeProvider';

/** The router's error boundary: reports a render error and offers to render again. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { crashReporter } = useAdapters();
  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);
  return (
    <ThemeProvider>
      <View className="flex-1 justify-center">
        <EmptyState
          icon={LifeBuoy}
          title={t('shell.crashTitle')}
          message={t('shell.crashMessage')}
          actions={[{ label: t('common.retry'), onPress: () => void retry() }]}
        />
      </View>
    </ThemeProvider>
  );
}
