import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useBackHandler } from '@/hooks/useBackHandler';
import { registerOverlay } from '@/stores/overlayStore';

export interface OverlayProps {
  title: string;
  onClose(): void;
}

/**
 * A modal layer above the navigator. The Android back button closes it, and so does leaving the opening screen.
 * Its children have the account's contexts but not that screen's (Formik, route parameters), and receive new props
 * one commit later: keep a text input's state among the children.
 */
export function Overlay({ title, onClose, children }: PropsWithChildren<OverlayProps>): ReactNode {
  const isScreenFocused = useIsFocused();
  const closeOverlay = useEffectEvent(onClose);
  useEffect(() => {
    if (!isScreenFocused) closeOverlay();
  }, [isScreenFocused]);
  useEffect(() => registerOverlay(), []);
  useBackHandler(onClose);
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onClose} className="absolute inset-0">
        {children}
      </View>
    </Portal>
  );
}
