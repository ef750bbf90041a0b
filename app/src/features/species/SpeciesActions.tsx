import type { Species } from '@shotline/core/species/species';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { ModalScreen } from '@/components/ModalScreen';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { mergeSpecies } from '@/services/species';
import { confirmAction } from '@/stores/feedbackStore';
import { SpeciesList } from './SpeciesList';

/** A moderator's header actions: edit and merge. */
export function SpeciesActions({ species }: { species: Species }): ReactNode {
  const { t } = useTranslation();
  const { http, invalidateQueries } = useSyncEngine();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const mergeMutation = useMutation({
    mutationFn: (targetId: string) => mergeSpecies(http, species.id, targetId),
    onSuccess() {
      invalidateQueries(['species']);
      setIsPickerOpen(false);
    },
  });

  async function confirmMerge(target: Species): Promise<void> {
    const message = t('species.mergeMessage', { source: species.commonName, target: target.commonName });
    if (
      await confirmAction({
        title: t('species.mergeTitle'),
        message,
        confirmLabel: t('species.mergeConfirm'),
        isDestructive: true,
      })
    )
      mergeMutation.mutate(target.id);
  }

  return (
    <>
      <IconButton icon={Pencil} label={t('species.edit')} onPress={() => router.push(`/species/${species.id}/edit`)} />
      <IconButton icon={Merge} label={t('species.merge')} onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <ModalScreen title={t('species.merge')} onClose={() => setIsPickerOpen(false)}>
          <SpeciesList
            excludedId={species.id}
            getRowProps={(target) => ({ role: 'button', onPress: () => void confirmMerge(target) })}
          />
        </ModalScreen>
      )}
    </>
  );
}
