import { skipToken, useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { emailSchema, getEmailDomain } from '@lichthof/domain/accounts/email';
import type { InstitutionSummary } from '@lichthof/domain/accounts/institutions';
import { RESEND_DELAY_MS, type VerificationRequest } from '@lichthof/domain/accounts/signIn';
import type { RateLimitedResult } from '@lichthof/domain/core/results';
import { fetchInstitution, requestSignup, signIn } from '@/api/accounts';
import { getLocale } from '@/i18n/i18n';
import { getRefusal } from '@/services/refusalError';
import { useServices } from '@/services/services';
import { returnToAddressEntry, useSignInStore } from '@/stores/signIn';

const LOOKUP_DEBOUNCE_MS = 250;

/** Returns the institution of an address that is being typed. The lookup sends only the domain. */
export function useInstitutionLookup(typedEmail: string): InstitutionSummary | null {
  const { backend } = useServices();
  const { data: email } = emailSchema.safeParse(typedEmail);
  const typedDomain = email ? getEmailDomain(email) : null;
  const [domain] = useDebounce(typedDomain, LOOKUP_DEBOUNCE_MS);
  const { data } = useQuery({
    queryKey: ['institutionByDomain', domain],
    queryFn: domain ? () => fetchInstitution(backend, domain) : skipToken,
  });
  return domain === typedDomain ? (data ?? null) : null;
}

function awaitVerification(email: string, resendDelayMs: number): void {
  useSignInStore.setState({ email, isAwaitingVerification: true, resendAtMs: Date.now() + resendDelayMs });
}

export function useRequestSignup(): UseMutationResult<void, Error, string> {
  const { backend } = useServices();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: (email) => requestSignup(backend, { email, locale: getLocale() }),
    onSuccess: (_result, email) => awaitVerification(email, RESEND_DELAY_MS),
    onError(error, email) {
      const retryAfterMs = getRefusal<RateLimitedResult>(error, 'rateLimited')?.retryAfterMs ?? Infinity;
      // This phone requested a mail for the same address moments ago, and its link and code are still valid.
      const hasRecentMail = retryAfterMs <= RESEND_DELAY_MS && email === useSignInStore.getState().email;
      if (hasRecentMail) awaitVerification(email, retryAfterMs);
    },
  });
}

export function useSignIn(): UseMutationResult<void, Error, VerificationRequest> {
  const { backend } = useServices();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: (request) => signIn(backend, request),
    onSuccess: returnToAddressEntry,
  });
}
