import { useFormikContext } from 'formik';
import History from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, TextInput, View } from 'react-native';
import { confirmAction } from '@/stores/feedbackStore';
import { Notice } from '../Notice';
import { Screen, type ScreenProps } from '../Screen';
import { useFormState } from './formState';
import { SubmitButton } from './SubmitButton';

/** Room for a field's label above it and its error below it. */
const FIELD_MARGIN = 48;

function measureView(view: Pick<View, 'measureLayout'>, container: View): Promise<{ top: number; height: number }> {
  return new Promise((resolve) =>
    view.measureLayout(container, (_left, top, _width, height) => resolve({ top, height })),
  );
}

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

/** A Screen for a Form: scrolling fields above a fixed submit button. Scrolls to the first error and the focused input. */
export function FormScreen({
  submitLabel,
  children,
  ...screenProps
}: PropsWithChildren<Omit<ScreenProps, 'footer'> & { submitLabel: string }>): ReactNode {
  const { submitCount, isSubmitting } = useFormikContext();
  const { invalidFieldViews } = useFormState();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  useEffect(() => {
    const content = contentRef.current;
    if (isSubmitting || !content || invalidFieldViews.size === 0) return;
    void Promise.all([...invalidFieldViews].map((view) => measureView(view, content))).then((layouts) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(...layouts.map(({ top }) => top)) - FIELD_MARGIN) });
    });
  }, [submitCount, isSubmitting, invalidFieldViews]);

  /** The keyboard shrinks the viewport, which can leave the focused input below it. */
  async function revealFocusedInput(viewportHeight: number): Promise<void> {
    const input = TextInput.State.currentlyFocusedInput?.();
    if (!input || !contentRef.current) return;
    const { top, height } = await measureView(input, contentRef.current);
    const minimumOffset = top + height + FIELD_MARGIN - viewportHeight;
    if (minimumOffset > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y: minimumOffset, animated: false });
  }

  return (
    <Screen {...screenProps} footer={<SubmitButton label={submitLabel} />}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={(event) => (scrollOffsetRef.current = event.nativeEvent.contentOffset.y)}
        onLayout={(event) => void revealFocusedInput(event.nativeEvent.layout.height)}
      >
        <View ref={contentRef} collapsable={false} className="gap-3 p-4">
          <RestoredDraftNotice />
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}
