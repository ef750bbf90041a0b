import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Dialog, Snackbar } from 'react-native-paper';
import { useFeedbackStore } from '@/stores/feedbackStore';
import { RADII } from '@/theme/tokens';
import { Button } from './Button';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;
const DIALOG_HEIGHT_RATIO = 0.8;

/** Renders the dialog of confirmAction and the snackbar of showToast. */
export function FeedbackHost(): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { toastText, confirmation } = useFeedbackStore();

  useEffect(() => {
    if (confirmation) Keyboard.dismiss();
  }, [confirmation]);
  useEffect(() => {
    // Snackbar relies on a live region, which iOS lacks.
    if (toastText !== null && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toastText);
  }, [toastText]);
  return (
    <>
      {confirmation && (
        <Dialog
          visible
          onDismiss={() => confirmation.resolve(false)}
          style={{ borderRadius: RADII.card, maxHeight: height * DIALOG_HEIGHT_RATIO }}
        >
          <ScrollView role="alertdialog" aria-label={confirmation.title} contentContainerClassName="gap-2 px-5 pb-4">
            <Text role="heading" variant="heading">
              {confirmation.title}
            </Text>
            <Text color="textMuted" className="mb-2">
              {confirmation.message}
            </Text>
            <Button
              label={confirmation.confirmLabel}
              variant={confirmation.isDestructive ? 'danger' : 'primary'}
              onPress={() => confirmation.resolve(true)}
            />
            <Button label={t('common.cancel')} variant="ghost" onPress={() => confirmation.resolve(false)} />
          </ScrollView>
        </Dialog>
      )}
      {toastText !== null && (
        <KeyboardStickyView pointerEvents="none" style={StyleSheet.absoluteFill}>
          <View pointerEvents="none" className="absolute inset-x-2 bottom-36 top-0">
            <Snackbar
              key={toastText}
              visible
              pointerEvents="none"
              duration={TOAST_DURATION_MS}
              onDismiss={() => useFeedbackStore.setState({ toastText: null })}
              style={{ borderRadius: RADII.input }}
            >
              {toastText}
            </Snackbar>
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}
