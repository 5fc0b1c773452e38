import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveLocale, type Locale } from '@lichthof/domain/core/locale';
import { resolveSettings, type MemberSettings } from '@lichthof/domain/notifications/settings';
import { saveLocale, savePushToggle, type PushToggle } from '@/api/notifications';
import { useAccount } from '@/queries/accounts/session';
import { assertOnline } from '@/queries/core/assertOnline';
import { useLiveDocument } from '@/queries/core/useLiveQuery';
import { useServices } from '@/services/services';
import { usePushStore } from '@/stores/push';

const settingsKeys = { getOwnKey: () => ['settings'] as const };

/** Returns undefined until the settings are known. The listener also reports a pending write and its rollback. */
export function useMemberSettings(): MemberSettings | undefined {
  const stored = useLiveDocument<Partial<MemberSettings>>(`settings/${useAccount().id}`, {
    queryKey: settingsKeys.getOwnKey(),
  });
  return stored === undefined ? undefined : resolveSettings(stored);
}

export function useSavePushToggle(): UseMutationResult<void, Error, PushToggle> {
  const { backend } = useServices();
  const userId = useAccount().id;
  return useMutation({
    async mutationFn(toggle) {
      assertOnline();
      await savePushToggle(backend, userId, toggle);
    },
  });
}

/** Tells the server the app's language, in which it writes pushes. A failed write is repeated at the next start. */
export function useLocaleUpload(): void {
  const { backend } = useServices();
  const userId = useAccount().id;
  const locale = resolveLocale(useTranslation().i18n.language);
  const isSaved = usePushStore((state) => state.savedLocale === locale);
  const { mutate: uploadLocale } = useMutation({
    meta: { hasInlineError: true },
    mutationFn: (nextLocale: Locale) => saveLocale(backend, userId, nextLocale),
    onSuccess: (_result, savedLocale) => void usePushStore.setState({ savedLocale }),
  });
  useEffect(() => {
    if (!isSaved) uploadLocale(locale);
  }, [isSaved, locale, uploadLocale]);
}
