import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useInputScrolling } from '@/hooks/useInputScrolling';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SCREEN_PADDING } from '@/theme/tokens';
import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { FooterBar } from './Screen';
import { Text } from './Text';

interface SheetProps extends OverlayProps {
  subtitle?: string;
  /** Shown before the title, such as an avatar. */
  leading?: ReactNode;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
}

function SheetBackground({ pointerEvents }: BottomSheetBackgroundProps): ReactNode {
  return (
    <View style={{ pointerEvents }} className="absolute inset-0 rounded-t-card border-t border-border bg-background" />
  );
}

function SheetHandle(): ReactNode {
  return <View className="my-2.5 h-1 w-11 self-center rounded-full bg-border" />;
}

/** A Sheet without its Overlay, so that a Form between the two can span the content and the footer. */
export function SheetPanel({
  title,
  subtitle,
  leading,
  footer,
  onClose,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const { isLargeText } = useWindowLayout();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { scrollViewProps, contentRef } = useInputScrolling();
  return (
    <>
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-scrim opacity-60" />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }} pointerEvents="box-none">
        <View className="flex-1" pointerEvents="box-none">
          <BottomSheet
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            enablePanDownToClose
            topInset={insets.top + SCREEN_PADDING}
            onClose={onClose}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
          >
            <BottomSheetScrollView {...scrollViewProps}>
              <View
                ref={contentRef}
                collapsable={false}
                className="gap-3 px-4"
                style={{ paddingBottom: (footer ? 0 : insets.bottom) + SCREEN_PADDING }}
              >
                <View className="flex-row items-center gap-3">
                  {!isLargeText && leading}
                  <View className="flex-1">
                    <Text role="heading" variant="heading">
                      {title}
                    </Text>
                    {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
                  </View>
                  <IconButton icon={X} label={t('common.close')} onPress={onClose} />
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
        {footer ? <FooterBar>{footer}</FooterBar> : null}
      </KeyboardAvoidingView>
    </>
  );
}

/** A bottom sheet that fits its content and scrolls when taller than the screen. Mount it to open it. */
export function Sheet(props: PropsWithChildren<SheetProps>): ReactNode {
  return (
    <Overlay title={props.title} onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}
