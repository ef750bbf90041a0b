import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, useContext, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useInputScrolling } from '@/hooks/useInputScrolling';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { cn } from '@/lib/classNames';
import { navigateBack } from '@/lib/navigation';
import { MAX_FONT_SCALES } from '@/theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The element that every Screen shows under its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);

export interface ScreenProps {
  /** A string becomes the screen's heading. */
  title: ReactNode;
  /** Replaces the back button; null removes it. */
  leading?: ReactNode;
  /** Controls at the right of the header. */
  actions?: ReactNode;
  /** A bar that stays above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** A tab has a larger title and leaves the bottom inset to the tab bar. */
  isTab?: boolean;
}

/** The fixed bar of a screen's or sheet's main action, above the home indicator. */
export function FooterBar({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={{ paddingBottom: useSafeAreaInsets().bottom }} className="border-t border-border bg-surface">
      <View className="gap-2 px-4 py-3">{children}</View>
    </View>
  );
}

/** Header, banner, body and footer, clear of the system bars and the keyboard. The body does not scroll. */
export function Screen({
  title,
  leading,
  actions,
  footer,
  isTab = false,
  children,
}: PropsWithChildren<ScreenProps>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <View className="flex-1 bg-background">
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={{ flex: 1 }}>
        <View style={{ paddingTop: insets.top }} className="border-b border-border bg-surface">
          <View className="min-h-16 flex-row items-center gap-3 px-4 py-2">
            {leading === undefined ? (
              <IconButton icon={ArrowLeft} label={t('common.back')} onPress={navigateBack} />
            ) : (
              leading
            )}
            <View className="flex-1">
              {typeof title === 'string' ? (
                <Text
                  role="heading"
                  variant={isTab ? 'title' : 'heading'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}
                >
                  {title}
                </Text>
              ) : (
                title
              )}
            </View>
            {actions ? <View className="-ml-2 flex-row items-center gap-1.5">{actions}</View> : null}
          </View>
        </View>
        {banner}
        <View className="flex-1" style={{ marginBottom: footer ? 0 : bottomInset }}>
          {children}
        </View>
        {footer ? <FooterBar>{footer}</FooterBar> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

export interface ScrollBodyProps {
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
  className?: string;
}

/** A scrolling Screen body with the standard padding and spacing. */
export function ScrollBody({ onRefresh, className, children }: PropsWithChildren<ScrollBodyProps>): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  const { scrollViewProps, contentRef } = useInputScrolling();
  return (
    <ScrollView tabIndex={0} contentContainerClassName="grow" refreshControl={refreshControl} {...scrollViewProps}>
      <View ref={contentRef} collapsable={false} className={cn('gap-3 p-4', className)}>
        {children}
      </View>
    </ScrollView>
  );
}
