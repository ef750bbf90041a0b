import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import type { OverlayProps } from './Overlay';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconComponent;
  onPress(): void;
  isDestructive?: boolean;
}

/** A false entry is omitted, so that an action can be written as `condition && {...}`. */
type MenuActions = (MenuAction | false)[];

export function ActionSheet({ title, actions, onClose }: OverlayProps & { actions: MenuActions }): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Card className="gap-1 py-2">
        {actions
          .filter((action) => action !== false)
          .map(({ label, icon, onPress, isDestructive }) => (
            <ListRow
              key={label}
              role="button"
              title={label}
              titleColor={isDestructive ? 'error' : 'text'}
              leading={<Icon icon={icon} color={isDestructive ? 'error' : 'primaryText'} />}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </Card>
    </Sheet>
  );
}

/** A "more" button that opens an ActionSheet. Renders nothing without actions. */
export function ActionMenu({
  actions,
  label,
  variant,
}: {
  actions: MenuActions;
  label?: string;
  variant?: 'outline' | 'ghost';
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!actions.some(Boolean)) return null;
  const title = label ?? t('common.moreOptions');
  return (
    <>
      <IconButton icon={Ellipsis} label={title} variant={variant} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
