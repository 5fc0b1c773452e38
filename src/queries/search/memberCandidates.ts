import type { Profile } from '@lichthof/domain/accounts/users';
import { containsAllWords } from '@lichthof/domain/core/folding';
import { getQueryTerms } from '@lichthof/domain/search/tokens';
import { useAccount } from '@/queries/accounts/session';
import { useChatPartners } from '@/queries/chat/groups';
import type { ListState } from '@/queries/core/listState';
import { useSearchResults } from './search';

interface CandidateOptions {
  query: string;
  /** Members who were chosen from earlier search results. */
  chosenProfiles: Profile[];
  excludedIds: string[];
}

function removeDuplicates(profiles: Profile[]): Profile[] {
  return [...new Map(profiles.map((profile) => [profile.id, profile])).values()];
}

/** Lists chat partners first, including those who cannot be found by name, and then the members that `query` finds. */
export function useMemberCandidates({ query, chosenProfiles, excludedIds }: CandidateOptions): ListState<Profile> {
  const userId = useAccount().id;
  const partners = useChatPartners(excludedIds);
  const search = useSearchResults(query, 'user');
  const otherChosenProfiles = chosenProfiles.filter(({ id }) => !partners.items.some((partner) => partner.id === id));
  const knownProfiles = [...otherChosenProfiles, ...partners.items];
  if (getQueryTerms(query).length === 0) return { ...partners, items: knownProfiles };

  const matchingProfiles = knownProfiles.filter(({ displayName }) => containsAllWords(displayName, query));
  const foundProfiles = search.items
    .flatMap((result) => (result.type === 'user' ? result.item : []))
    .filter(({ id }) => id !== userId && !excludedIds.includes(id));
  return { ...search, items: removeDuplicates([...matchingProfiles, ...foundProfiles]) };
}
