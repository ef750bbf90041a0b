import { useFormikContext } from 'formik';
import History from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useEffectEvent, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useInputScrolling } from '@/hooks/useInputScrolling';
import { confirmAction } from '@/stores/feedbackStore';
import { Notice } from '../Notice';
import { Screen, type ScreenProps } from '../Screen';
import { useFormState } from './formState';
import { SubmitButton } from './SubmitButton';

function RestoredDraftNotice(): ReactNode {
  const { t } = useTranslation();
  const { isDraftRestored, discardDraft } = useFormState();
  if (!isDraftRestored) return null;

  async function confirmDiscard(): Promise<void> {
    if (
      await confirmAction({
        title: t('form.discardTitle'),
        message: t('form.discardMessage'),
        confirmLabel: t('form.discard'),
        isDestructive: true,
      })
    )
      discardDraft();
  }

  return (
    <Notice
      icon={History}
      text={t('form.draftRestored')}
      actions={[{ label: t('form.startOver'), onPress: () => void confirmDiscard() }]}
    />
  );
}

/** A separate component, so that FormScreen does not subscribe to the Form and render on each keystroke. */
function FirstErrorScroller({ scrollToTopmost }: { scrollToTopmost(views: View[]): Promise<void> }): ReactNode {
  const { submitCount, isSubmitting } = useFormikContext();
  const { invalidFieldViews } = useFormState();
  const scrollToFirstError = useEffectEvent(() => scrollToTopmost([...invalidFieldViews]));

  useEffect(() => {
    if (!isSubmitting) void scrollToFirstError();
  }, [submitCount, isSubmitting]);

  return null;
}

/** A Screen for a Form: scrolling fields above a fixed submit button. Scrolls to the first error and the focused input. */
export function FormScreen({
  submitLabel,
  children,
  ...screenProps
}: PropsWithChildren<Omit<ScreenProps, 'footer'> & { submitLabel: string }>): ReactNode {
  const { scrollViewProps, contentRef, scrollToTopmost } = useInputScrolling();
  return (
    <Screen {...screenProps} footer={<SubmitButton label={submitLabel} />}>
      <ScrollView {...scrollViewProps}>
        <View ref={contentRef} collapsable={false} className="gap-3 p-4">
          <RestoredDraftNotice />
          {children}
        </View>
      </ScrollView>
      <FirstErrorScroller scrollToTopmost={scrollToTopmost} />
    </Screen>
  );
}
