import type { ReactNode } from 'react';
import type { IconComponent } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { ListRow, type ListRowProps } from '@/components/ListRow';

export function SettingsRow({
  icon,
  isDestructive = false,
  ...props
}: ListRowProps & { icon: IconComponent; isDestructive?: boolean }): ReactNode {
  return (
    <ListRow
      leading={<IconCircle icon={icon} size={36} tone={isDestructive ? 'error' : 'info'} />}
      titleColor={isDestructive ? 'error' : 'text'}
      {...props}
    />
  );
}
