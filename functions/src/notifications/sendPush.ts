import { warn } from 'firebase-functions/logger';
import type { Locale } from '@lichthof/domain/core/locale';
import { truncateText } from '@lichthof/domain/core/text';
import type { NotificationTarget } from '@lichthof/domain/notifications/notifications';
import { getPushTokensQuery } from '@lichthof/domain/notifications/queries';
import { resolveSettings, type PushCategory } from '@lichthof/domain/notifications/settings';
import type { NotificationText } from '@lichthof/domain/notifications/texts';
import { getUserRef } from '@lichthof/functions/accounts/references';
import { hasBlocked } from '@lichthof/functions/blocking/blocks';
import { fetchItems } from '@lichthof/functions/core/firestore';
import type { Push } from '@lichthof/functions/services/pushSender';
import type { Services } from '@lichthof/functions/services/services';
import { claimPushes, releasePushes } from './pushReceipts';
import { getPushTokenRef, getSettingsRef, type PushToken } from './references';

const DEVICE_MAX_COUNT = 10;
// Both transports limit a payload to 4 KB, and a code point takes up to 4 bytes.
const TEXT_MAX_LENGTH = 240;

export interface PushEvent {
  /** Unique per event, such as `message_{id}`. A device that has received an event does not receive it again. */
  eventId: string;
  /** Neither the actor nor a member who has blocked the actor receives the push. */
  actorId: string | null;
  /** Null if no toggle controls the push. */
  category: PushCategory | null;
  target: NotificationTarget;
  notificationId?: string;
  getText: (locale: Locale) => NotificationText;
}

async function preparePushes({ firestore }: Services, userId: string, event: PushEvent): Promise<Push[]> {
  const { actorId, category, target, notificationId, getText } = event;
  if (userId === actorId) return [];
  const devices = await fetchItems<PushToken>(firestore, getPushTokensQuery(userId), DEVICE_MAX_COUNT);
  if (devices.length === 0) return [];

  const [user, settings, isActorBlocked] = await Promise.all([
    getUserRef(firestore, userId).get(),
    getSettingsRef(firestore, userId).get(),
    actorId !== null && hasBlocked(firestore, userId, actorId),
  ]);
  const { locale, disabledPushCategories } = resolveSettings(settings.data());
  const isDisabled = category !== null && disabledPushCategories.includes(category);
  if (user.data()?.status !== 'active' || isActorBlocked || isDisabled) return [];

  const { title, body } = getText(locale);
  return devices.map(({ platform, token }) => ({
    platform,
    token,
    title: truncateText(title, TEXT_MAX_LENGTH),
    body: truncateText(body, TEXT_MAX_LENGTH),
    data: { userId, targetType: target.type, targetId: target.id, ...(notificationId && { notificationId }) },
  }));
}

/** Returns false if the transport failed. */
async function sendToDevice({ firestore, pushSender }: Services, push: Push): Promise<boolean> {
  try {
    if ((await pushSender.send(push)) === 'tokenRejected') await getPushTokenRef(firestore, push.token).delete();
    return true;
  } catch (error) {
    warn(`A push for platform "${push.platform}" failed.`, error);
    return false;
  }
}

/**
 * Pushes `event` to every device of `userIds`, in each recipient's language and according to their toggles.
 * Rejects if a transport fails, so that the trigger is retried. The retry sends only the pushes that failed.
 */
export async function sendPush(services: Services, userIds: string[], event: PushEvent): Promise<void> {
  const pushes = (await Promise.all(userIds.map((userId) => preparePushes(services, userId, event)))).flat();
  if (pushes.length === 0) return;
  const claimedPushes = await claimPushes(services, event.eventId, pushes);
  const sentFlags = await Promise.all(claimedPushes.map((push) => sendToDevice(services, push)));
  const failedPushes = claimedPushes.filter((_push, index) => !sentFlags[index]);
  if (failedPushes.length === 0) return;
  await releasePushes(services, event.eventId, failedPushes);
  throw new Error(`${failedPushes.length} of ${claimedPushes.length} pushes failed for event ${event.eventId}.`);
}
