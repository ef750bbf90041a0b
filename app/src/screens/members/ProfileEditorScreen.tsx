import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileForm } from '@/features/profile/ProfileForm';
import { navigateBack } from '@/lib/navigation';

export function ProfileEditorScreen(): ReactNode {
  const { t } = useTranslation();
  return <ProfileForm title={t('profile.edit')} submitLabel={t('profile.save')} onSaved={navigateBack} />;
}
