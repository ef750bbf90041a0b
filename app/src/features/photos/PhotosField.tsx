import type { Photo } from '@shotline/core/media/photos';
import { useField } from 'formik';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ActionSheet } from '@/components/ActionMenu';
import { Badge } from '@/components/Badge';
import { Field } from '@/components/form/Field';
import type { NamedFieldProps } from '@/components/form/fields';
import { useFormState } from '@/components/form/formState';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { MAX_FONT_SCALES } from '@/theme/tokens';
import { PhotoImage } from './PhotoImage';
import { UploadStatus } from './UploadStatus';
import { usePhotoPicker } from './usePhotoPicker';

interface PhotoActionsProps {
  photos: Photo[];
  index: number;
  onChange(photos: Photo[]): void;
  onClose(): void;
}

function PhotoActions({ photos, index, onChange, onClose }: PhotoActionsProps): ReactNode {
  const { t } = useTranslation();
  const otherPhotos = photos.filter((_photo, otherIndex) => otherIndex !== index);
  const movePhoto = (targetIndex: number): void =>
    onChange([
      ...otherPhotos.slice(0, targetIndex),
      ...photos.slice(index, index + 1),
      ...otherPhotos.slice(targetIndex),
    ]);
  return (
    <ActionSheet
      title={t('photos.edit', { position: index + 1 })}
      onClose={onClose}
      actions={[
        index > 0 && { label: t('photos.makeCover'), icon: Star, onPress: () => movePhoto(0) },
        index > 1 && { label: t('photos.moveEarlier'), icon: ArrowLeft, onPress: () => movePhoto(index - 1) },
        index < photos.length - 1 && {
          label: t('photos.moveLater'),
          icon: ArrowRight,
          onPress: () => movePhoto(index + 1),
        },
        { label: t('photos.remove'), icon: Trash, isDestructive: true, onPress: () => onChange(otherPhotos) },
      ]}
    />
  );
}

/** A Form field whose value is `Photo[]`: add, reorder and remove, with each photo's upload state. */
export function PhotosField({ name, maxCount, ...fieldProps }: NamedFieldProps & { maxCount: number }): ReactNode {
  const { t } = useTranslation();
  const [{ value: photos }, { error }, { setValue }] = useField<Photo[]>(name);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const { draftKey, setIsPreparing } = useFormState();
  const { openPicker, isProcessing, sourceSheet } = usePhotoPicker(
    maxCount - photos.length,
    (addedPhotos) => void setValue([...photos, ...addedPhotos]),
    draftKey,
  );
  useEffect(() => setIsPreparing(isProcessing), [isProcessing, setIsPreparing]);
  return (
    <Field {...fieldProps} errorText={error}>
      <View className="flex-row flex-wrap gap-2">
        {photos.map(({ storageKey }, index) => (
          <View key={storageKey}>
            <Pressable
              role="button"
              aria-label={t('photos.edit', { position: index + 1 })}
              onPress={() => setEditedIndex(index)}
              className="active:opacity-70"
            >
              <PhotoImage storageKey={storageKey} className="h-[100px] w-[100px] rounded-input" />
              {index === 0 && photos.length > 1 && (
                <Badge tone="inverse" label={t('photos.cover')} className="absolute left-1.5 top-1.5" />
              )}
            </Pressable>
            <UploadStatus storageKey={storageKey} />
          </View>
        ))}
        {photos.length < maxCount && (
          <Pressable
            role="button"
            aria-label={t('photos.add')}
            disabled={isProcessing}
            onPress={openPicker}
            className="min-h-[100px] w-[100px] items-center justify-center gap-1 rounded-input border border-dashed border-primary-text bg-primary-container active:opacity-70"
          >
            {isProcessing ? <Spinner /> : <Icon icon={ImagePlus} color="primaryText" size={24} />}
            <Text
              variant="label"
              color="primaryText"
              maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}
              className="text-center"
            >
              {t('photos.add')}
            </Text>
          </Pressable>
        )}
      </View>
      {sourceSheet}
      {editedIndex !== null && (
        <PhotoActions
          photos={photos}
          index={editedIndex}
          onChange={(nextPhotos) => void setValue(nextPhotos)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Field>
  );
}
