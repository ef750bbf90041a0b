import { messageTextSchema } from '@shotline/core/chat/schemas';
import { findFieldErrors } from '@shotline/core/common/validation';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import Image from 'lucide-react-native/icons/image';
import Send from 'lucide-react-native/icons/send';
import Tag from 'lucide-react-native/icons/tag';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ComposerInput } from '@/components/ComposerInput';
import { useFormDraft, type FormDraft } from '@/components/form/useFormDraft';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { usePhotoPicker } from '@/features/photos/usePhotoPicker';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { getFieldErrorText } from '@/lib/errorText';
import { showErrorToast } from '@/stores/feedbackStore';
import { queueMessage } from '@/sync/chat/messageOutbox';

const MAX_PHOTOS_PER_PICK = 8;

interface ComposerProps {
  conversationId: string;
  /** Shows the offer button. */
  onMakeOffer?(): void;
}

function LoadedComposer({
  conversationId,
  onMakeOffer,
  draft,
}: ComposerProps & { draft: FormDraft<string> }): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const [text, setText] = useState(draft.restoredValues ?? '');
  const [textError] = Object.values(findFieldErrors(messageTextSchema, text.trim()) ?? {});
  const photoPicker = usePhotoPicker(MAX_PHOTOS_PER_PICK, (photos) => {
    for (const photo of photos) queueMessage(engine, conversationId, { photo }).catch(showErrorToast);
  });

  useEffect(() => draft.writeDraft(text || null), [draft, text]);

  function sendText(): void {
    setText('');
    void impactAsync(ImpactFeedbackStyle.Light);
    queueMessage(engine, conversationId, { text: text.trim() }).catch((error: unknown) => {
      setText((laterText) => text + laterText);
      showErrorToast(error);
    });
  }

  return (
    <>
      <View className="flex-row items-end gap-2">
        <IconButton
          icon={Image}
          label={t('chat.sendPhoto')}
          isDisabled={photoPicker.isProcessing}
          onPress={photoPicker.openPicker}
        />
        {onMakeOffer && <IconButton icon={Tag} label={t('chat.offer.make')} onPress={onMakeOffer} />}
        <ComposerInput
          label={t('chat.message')}
          hasError={textError !== undefined}
          value={text}
          onChangeText={setText}
        />
        <IconButton
          icon={Send}
          variant="primary"
          label={t('chat.send')}
          isDisabled={text.trim() === '' || textError !== undefined}
          onPress={sendText}
        />
      </View>
      {textError && (
        <Text role="alert" variant="caption" color="error">
          {getFieldErrorText(textError)}
        </Text>
      )}
      {photoPicker.sourceSheet}
    </>
  );
}

/** The message input. Its unsent text is kept across navigation and restarts. */
export function Composer(props: ComposerProps): ReactNode {
  const draft = useFormDraft<string>(`message/${props.conversationId}`);
  return draft ? <LoadedComposer {...props} draft={draft} /> : <View className="h-11" />;
}
