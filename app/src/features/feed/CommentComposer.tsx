import { findFieldErrors } from '@shotline/core/common/validation';
import { commentInputSchema, type ReactionTarget } from '@shotline/core/feed/reactions';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ComposerInput } from '@/components/ComposerInput';
import { useFormDraft } from '@/components/form/useFormDraft';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useAccount } from '@/hooks/useAccount';
import { getErrorText, getFieldErrorText } from '@/lib/errorText';
import { CommentRow } from './CommentRow';
import { useAddCommentMutation } from './useComments';

/** `id` changes with `text`, so that resending unchanged text cannot create a second comment. */
interface CommentDraft {
  id?: string;
  text: string;
}

/** Shows a comment as soon as it is sent. The text stays in the stored draft until the server has it. */
export function CommentComposer({ target }: { target: ReactionTarget }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const mutation = useAddCommentMutation(target);
  const draft = useFormDraft<CommentDraft>(`comment/${target.targetType}/${target.targetId}`);
  const [editedInput, setEditedInput] = useState<CommentDraft | null>(null);
  const input = editedInput ?? draft?.restoredValues ?? { text: '' };
  const fieldError = findFieldErrors(commentInputSchema, input)?.text;
  const errorText =
    fieldError && fieldError.code !== 'required'
      ? getFieldErrorText(fieldError)
      : mutation.error && getErrorText(mutation.error);

  function changeText(text: string): void {
    const nextInput = { id: randomUUID(), text };
    setEditedInput(nextInput);
    draft?.writeDraft(text === '' ? null : nextInput);
    mutation.reset();
  }

  function sendComment(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    // Unlike the callbacks of mutate(), the promise also settles after unmounting. mutation.error reports a rejection.
    mutation.mutateAsync(input).then(
      () => changeText(''),
      () => undefined,
    );
  }

  return (
    <>
      {mutation.isPending && <CommentRow author={account} text={input.text.trim()} subtitle={t('reactions.sending')} />}
      <View className="flex-row items-end gap-2">
        <ComposerInput
          label={t('reactions.addComment')}
          value={mutation.isPending ? '' : input.text}
          readOnly={mutation.isPending}
          hasError={Boolean(errorText)}
          onChangeText={changeText}
        />
        <IconButton
          icon={Send}
          variant="primary"
          label={t('reactions.sendComment')}
          isDisabled={fieldError !== undefined || mutation.isPending}
          onPress={sendComment}
        />
      </View>
      {errorText ? (
        <Text role="alert" variant="caption" color="error">
          {errorText}
        </Text>
      ) : null}
    </>
  );
}
