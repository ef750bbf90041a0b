import { VISIBILITIES } from '@shotline/core/common/visibility';
import { MAX_POST_PHOTOS, postInputSchema, type Post } from '@shotline/core/feed/posts';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { ChoiceField, TextField } from '@/components/form/fields';
import { Form } from '@/components/form/Form';
import { FormScreen } from '@/components/form/FormScreen';
import { VISIBILITY_ICONS } from '@/features/dives/visibilityIcons';
import { PhotosField } from '@/features/photos/PhotosField';
import { navigateBack } from '@/lib/navigation';
import { showToast } from '@/stores/feedbackStore';
import { useSavePost } from './usePosts';

/** Edits `post`, or creates one. The id is part of the draft, so a retry after a restart cannot post twice. */
export function PostEditor({ post }: { post?: Post }): ReactNode {
  const { t } = useTranslation();
  const savePost = useSavePost();
  return (
    <Form
      initialValues={{
        id: post?.id ?? randomUUID(),
        text: post?.text ?? '',
        visibility: post?.visibility ?? 'followers',
        photoKeys: post?.photos ?? [],
      }}
      schema={postInputSchema}
      toPayload={({ text, visibility, photoKeys }) => ({
        text,
        visibility,
        photoKeys: photoKeys.map((photo) => photo.storageKey),
      })}
      onSubmit={async (input, { id }) => {
        await savePost(id, input);
        navigateBack();
        if (!post) showToast(t('posts.published'));
      }}
      draftKey={`post/${post?.id ?? 'new'}`}
    >
      <FormScreen title={t(post ? 'posts.edit' : 'posts.new')} submitLabel={t(post ? 'posts.save' : 'posts.publish')}>
        <Card>
          <TextField
            name="text"
            label={t('posts.text')}
            placeholder={t('posts.textPlaceholder')}
            multiline
            lineCount={6}
          />
          <PhotosField
            name="photoKeys"
            label={t('posts.photos')}
            hint={t('posts.photosHint', { count: MAX_POST_PHOTOS })}
            maxCount={MAX_POST_PHOTOS}
          />
        </Card>
        <Card>
          <ChoiceField
            name="visibility"
            label={t('posts.visibility')}
            choices={VISIBILITIES.map((value) => ({
              value,
              label: t(`posts.visibilities.${value}`),
              icon: VISIBILITY_ICONS[value],
            }))}
          />
        </Card>
      </FormScreen>
    </Form>
  );
}
