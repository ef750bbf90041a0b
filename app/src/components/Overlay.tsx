import { useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useBackHandler } from '@/hooks/useBackHandler';

export interface OverlayProps {
  title: string;
  onClose(): void;
}

/**
 * A modal layer above the navigator; the Android back button closes it. Its children have the account's
 * contexts but not the opening screen's (Formik, route parameters). Close it before navigating.
 */
export function Overlay({ title, onClose, children }: PropsWithChildren<OverlayProps>): ReactNode {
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
