import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { Screen, type ScreenProps } from './Screen';

/** A full-screen picker above the current screen, which keeps its state. Mount it to open it. */
export function ModalScreen({
  title,
  onClose,
  ...props
}: PropsWithChildren<OverlayProps & Pick<ScreenProps, 'actions' | 'footer'>>): ReactNode {
  const { t } = useTranslation();
  return (
    <Overlay title={title} onClose={onClose}>
      <Screen title={title} leading={<IconButton icon={X} label={t('common.close')} onPress={onClose} />} {...props} />
    </Overlay>
  );
}
