import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Screen, ScrollBody } from '@/components/Screen';
import { Text } from '@/components/Text';
import { ExportCard } from '@/features/settings/ExportCard';
import { useAppServices } from '@/hooks/useAppServices';
import { useHttpClient } from '@/hooks/useSyncEngine';
import { deleteAccount } from '@/services/account';
import { confirmAction, showToast } from '@/stores/feedbackStore';

const OUTCOME_ICONS = { deleted: { icon: X, color: 'error' }, kept: { icon: Check, color: 'success' } } as const;

function OutcomeCard({ outcome }: { outcome: keyof typeof OUTCOME_ICONS }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t(`settings.deletion.${outcome}Title`)}>
      {t(`settings.deletion.${outcome}Items`, { returnObjects: true }).map((text) => (
        <View key={text} className="flex-row gap-2.5">
          <Icon {...OUTCOME_ICONS[outcome]} />
          <Text className="flex-1">{text}</Text>
        </View>
      ))}
    </Card>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const http = useHttpClient();
  const { sessionManager } = useAppServices();
  const deletion = useMutation({
    async mutationFn() {
      await deleteAccount(http);
      await sessionManager.eraseAccount();
      showToast(t('settings.deletion.done'));
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage'),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Screen
      title={t('settings.deletion.title')}
      footer={
        <Button
          variant="danger"
          icon={Trash}
          label={t('settings.deletion.submit')}
          isLoading={deletion.isPending}
          onPress={() => void confirmDeletion()}
        />
      }
    >
      <ScrollBody>
        <OutcomeCard outcome="deleted" />
        <OutcomeCard outcome="kept" />
        <ExportCard title={t('settings.deletion.exportFirst')} />
      </ScrollBody>
    </Screen>
  );
}
