import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SiteCreationForm } from '@/features/sites/SiteCreationForm';

export function NewSiteScreen(): ReactNode {
  return <SiteCreationForm onDone={({ id }) => router.replace(`/sites/${id}`)} />;
}
