import type { ReactNode } from 'react';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RadioRow } from '@/components/ui/RadioRow';
import { Sheet } from '@/components/ui/Sheet';
import { hideOverlays, type ActionMenu, type MenuAction } from '@/stores/overlays';

function ActionRow({ label, icon, isDestructive, isSelected = false, onPress }: MenuAction): ReactNode {
  function selectAction(): void {
    hideOverlays();
    onPress();
  }
  if (!icon) return <RadioRow label={label} isSelected={isSelected} onPress={selectAction} />;
  return (
    <ListRow
      icon={icon}
      label={label}
      tone={isDestructive ? 'danger' : 'neutral'}
      trailing={null}
      onPress={selectAction}
    />
  );
}

export function ActionMenuSheet({ title, actions }: ActionMenu): ReactNode {
  return (
    <Sheet title={title} onClose={hideOverlays}>
      <Column>
        {actions.map((action) => (
          <ActionRow key={action.label} {...action} />
        ))}
      </Column>
    </Sheet>
  );
}
