import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Project } from '@lichthof/domain/projects/projects';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSetProjectStatus } from '@/queries/projects/projects';
import { OpenRolesField } from './OpenRolesField';

export function ReopenSheet({ project, onClose }: { project: Project; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [openRoles, setOpenRoles] = useState(Math.max(1, project.openRoles));
  const { mutate: setStatus, isPending } = useSetProjectStatus();
  return (
    <Sheet title={t('projects.reopen.title')} onClose={onClose}>
      <Text color="textSecondary">{t('projects.reopen.message')}</Text>
      <OpenRolesField value={openRoles} onChange={setOpenRoles} />
      <Button
        label={t('projects.reopen.action')}
        isBusy={isPending}
        onPress={() => setStatus({ projectId: project.id, status: 'open', openRoles }, { onSuccess: onClose })}
      />
    </Sheet>
  );
}
