import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fab } from '@/components/Fab';
import { useAccount } from '@/hooks/useAccount';
import { SpeciesList } from './SpeciesList';

export function SpeciesPanel(): ReactNode {
  const { t } = useTranslation();
  const { role } = useAccount();
  return (
    <View className="flex-1">
      <SpeciesList getRowProps={({ id }) => ({ onPress: () => router.push(`/species/${id}`) })} />
      {role === 'moderator' && <Fab label={t('species.add')} onPress={() => router.push('/species/new')} />}
    </View>
  );
}
