import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';

/** Bottom padding that keeps a list's last row clear of the Fab. */
export const FAB_CLEARANCE = 84;

/** The screen's main action, floating at the bottom right of its parent. */
export function Fab({ label, onPress }: Pick<ButtonProps, 'label' | 'onPress'>): ReactNode {
  return (
    <Button
      label={label}
      icon={Plus}
      onPress={onPress}
      className="absolute bottom-4 right-4 rounded-[20px] px-5 shadow-lg"
    />
  );
}
