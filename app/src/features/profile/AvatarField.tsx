import { useField } from 'formik';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { useFormState } from '@/components/form/formState';
import { IconButton } from '@/components/IconButton';
import { Avatar } from '@/features/members/Avatar';
import { UploadStatus } from '@/features/photos/UploadStatus';
import { usePhotoPicker } from '@/features/photos/usePhotoPicker';
import { useAccount } from '@/hooks/useAccount';

/** The Form field named `avatarKey`. Without a photo it previews the initials of `displayName`. */
export function AvatarField(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const [{ value: avatarKey }, { error }, { setValue }] = useField<string | null>('avatarKey');
  const [{ value: displayName }] = useField<string>('displayName');
  const { draftKey, setIsPreparing } = useFormState();
  const { openPicker, isProcessing, sourceSheet } = usePhotoPicker(
    1,
    ([photo]) => void setValue(photo?.storageKey ?? null),
    draftKey,
  );
  useEffect(() => setIsPreparing(isProcessing), [isProcessing, setIsPreparing]);
  return (
    <Field label={t('profile.photo')} errorText={error}>
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="mr-1">
          <Avatar member={{ ...account, displayName: displayName.trim(), avatarKey }} size={72} />
          {avatarKey !== null && <UploadStatus storageKey={avatarKey} />}
        </View>
        <Button
          variant="secondary"
          size="small"
          icon={Camera}
          label={t(avatarKey ? 'profile.changePhoto' : 'photos.add')}
          isLoading={isProcessing}
          onPress={openPicker}
        />
        {avatarKey !== null && (
          <IconButton icon={Trash} color="error" label={t('photos.remove')} onPress={() => void setValue(null)} />
        )}
      </View>
      {sourceSheet}
    </Field>
  );
}
