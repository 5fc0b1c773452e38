import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Project } from '@lichthof/domain/projects/projects';
import { createDeleteAction } from '@/components/forms/deleteAction';
import { IconButton } from '@/components/ui/IconButton';
import { useSetProjectStatus } from '@/queries/projects/projects';
import { showActionMenu, showConfirmation } from '@/stores/overlays';
import { ReopenSheet } from './ReopenSheet';

/** The top bar buttons that edit, close, reopen and delete a project. A hidden project can only be deleted. */
export function OwnerActions({ project, onDelete }: { project: Project; onDelete: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isReopening, setIsReopening] = useState(false);
  const { mutate: setStatus } = useSetProjectStatus();

  function confirmClosing(): void {
    showConfirmation({
      title: t('projects.close.title'),
      message: t('projects.close.message'),
      confirmLabel: t('projects.close.action'),
      onConfirm: () => setStatus({ projectId: project.id, status: 'closed' }),
    });
  }

  function openMenu(): void {
    const statusAction =
      project.status === 'open'
        ? { label: t('projects.close.action'), icon: Lock, onPress: confirmClosing }
        : { label: t('projects.reopen.action'), icon: LockOpen, onPress: () => setIsReopening(true) };
    const deleteAction = createDeleteAction({
      title: t('projects.delete.title'),
      message: t('projects.delete.message'),
      onConfirm: onDelete,
    });
    showActionMenu({ title: project.title, actions: project.hidden ? [deleteAction] : [statusAction, deleteAction] });
  }

  return (
    <>
      {!project.hidden && (
        <IconButton
          icon={Pencil}
          label={t('common.edit')}
          onPress={() => navigation.navigate('EditProject', { project })}
        />
      )}
      <IconButton icon={Ellipsis} label={t('common.options')} onPress={openMenu} />
      {isReopening && <ReopenSheet project={project} onClose={() => setIsReopening(false)} />}
    </>
  );
}
