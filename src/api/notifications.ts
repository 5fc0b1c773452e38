import { arrayRemove, arrayUnion, doc, updateDoc } from 'firebase/firestore';
import type { Locale } from '@lichthof/domain/core/locale';
import type { DeviceToken } from '@lichthof/domain/notifications/push';
import { getUnreadNotificationsQuery } from '@lichthof/domain/notifications/queries';
import type { PushCategory } from '@lichthof/domain/notifications/settings';
import type { Backend } from '@/services/backend';
import { callFunction } from './callFunction';
import { fetchItems } from './firestore';
import { saveSettings } from './settings';

const MARK_READ_PAGE_SIZE = 200;

export interface PushToggle {
  category: PushCategory;
  isEnabled: boolean;
}

export async function registerPushToken(backend: Backend, device: DeviceToken): Promise<void> {
  await callFunction(backend, 'registerPushToken', device);
}

export function saveLocale(backend: Backend, userId: string, locale: Locale): Promise<void> {
  return saveSettings(backend, userId, { locale });
}

export function savePushToggle(backend: Backend, userId: string, { category, isEnabled }: PushToggle): Promise<void> {
  const disabledPushCategories = isEnabled ? arrayRemove(category) : arrayUnion(category);
  return saveSettings(backend, userId, { disabledPushCategories });
}

export function markNotificationRead({ firestore }: Backend, notificationId: string): Promise<void> {
  // A pending server timestamp reads as null, which would show the entry as unread until the server answers.
  return updateDoc(doc(firestore, 'notifications', notificationId), { readAt: new Date() });
}

export async function markAllNotificationsRead(backend: Backend, userId: string): Promise<void> {
  const spec = getUnreadNotificationsQuery(userId);
  const entries = await fetchItems<{ id: string }>(backend, spec, { maxCount: MARK_READ_PAGE_SIZE });
  await Promise.all(entries.map(({ id }) => markNotificationRead(backend, id)));
  if (entries.length === MARK_READ_PAGE_SIZE) await markAllNotificationsRead(backend, userId);
}
