import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { QuerySpec } from '@lichthof/domain/core/querySpec';
import { getFeedQuery } from '@lichthof/domain/feed/queries';
import { getOwnListingsQuery, getSellerListingsQuery } from '@lichthof/domain/market/queries';
import { getVisibleOwnerProjectsQuery } from '@lichthof/domain/projects/queries';
import { countItems } from '@/api/firestore';
import { useAccount } from '@/queries/accounts/session';
import { useServices } from '@/services/services';
import { profileKeys } from './profiles';

// A tab shows "99+" from here on.
const CONTENT_MAX_COUNT = 100;

export type ContentCounts = Record<'posts' | 'listings' | 'projects', number>;

/** Counts what each tab of a profile lists, again whenever the profile returns to the front. Each count is one read. */
export function useContentCounts(userId: string): ContentCounts | undefined {
  const { backend } = useServices();
  const isOwn = userId === useAccount().id;
  const countMatches = (spec: QuerySpec): Promise<number> => countItems(backend, spec, CONTENT_MAX_COUNT);
  return useQuery({
    queryKey: profileKeys.getCountsKey(userId),
    async queryFn() {
      const [posts, listings, projects] = await Promise.all([
        countMatches(getFeedQuery({ authorId: userId })),
        countMatches(isOwn ? getOwnListingsQuery(userId) : getSellerListingsQuery(userId)),
        countMatches(getVisibleOwnerProjectsQuery(userId)),
      ]);
      return { posts, listings, projects };
    },
    staleTime: 0,
    subscribed: useIsFocused(),
  }).data;
}
