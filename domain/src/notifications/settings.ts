import type { Locale } from '@lichthof/domain/core/locale';

/** `firestore.rules` lists the same values. */
export const PUSH_CATEGORIES = ['messages', 'auctions', 'savedSearches', 'comments', 'projectsAndPolls'] as const;
export type PushCategory = (typeof PUSH_CATEGORIES)[number];

/** The document `settings/{uid}`. Its owner writes it field by field, so each field may be missing. */
export interface MemberSettings {
  locale: Locale;
  disabledPushCategories: PushCategory[];
  isFindableByName: boolean;
}

export function resolveSettings(stored: Partial<MemberSettings> | null | undefined): MemberSettings {
  return {
    locale: stored?.locale ?? 'de',
    disabledPushCategories: stored?.disabledPushCategories ?? [],
    isFindableByName: stored?.isFindableByName ?? true,
  };
}
