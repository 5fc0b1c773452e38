import type { Project } from '@lichthof/domain/projects/projects';
import { joinDetails } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

export function formatVacancy({ hidden, status, openRoles }: Project): string {
  if (hidden) return i18n.t('projects.hidden');
  return status === 'open' ? i18n.t('projects.openRoles', { count: openRoles }) : i18n.t('projects.closed');
}

export function formatOwner({ owner }: Project): string {
  return joinDetails(owner.displayName, owner.institution.shortName);
}
