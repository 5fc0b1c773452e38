import { doc, setDoc, type FieldValue } from 'firebase/firestore';
import type { MemberSettings } from '@lichthof/domain/notifications/settings';
import type { Backend } from '@/services/backend';

type SettingChanges = { [Field in keyof MemberSettings]?: MemberSettings[Field] | FieldValue };

/** Writes only the fields of `changes`, so it keeps what another phone has set. */
export function saveSettings({ firestore }: Backend, userId: string, changes: SettingChanges): Promise<void> {
  return setDoc(doc(firestore, 'settings', userId), changes, { merge: true });
}
