import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { listenToDocument, type Observer, type Unsubscribe } from '@/api/firestore';
import { useServices } from '@/services/services';
import { useListener } from './useListener';

interface LiveQueryOptions<Value> {
  queryKey: QueryKey;
  listen: (observer: Observer<Value>) => Unsubscribe;
  isEnabled?: boolean;
  /** Keeps listening while another screen covers this one. */
  isLiveWhenCovered?: boolean;
  /** Shown until the first value arrives, such as the copy of an item in a list. */
  getPlaceholder?: () => Value | undefined;
  onValue?: (value: Value) => void;
}

/** Feeds the query cache from a listener while the screen is focused. Returns undefined until a value is known. */
export function useLiveQuery<Value>(options: LiveQueryOptions<Value>): Value | undefined {
  const { queryKey, listen, isEnabled = true, isLiveWhenCovered = false, getPlaceholder, onValue } = options;
  const queryClient = useQueryClient();
  useListener<Value>({
    key: queryKey,
    isEnabled: (useIsFocused() || isLiveWhenCovered) && isEnabled,
    listen,
    onValue(value) {
      queryClient.setQueryData(queryKey, value);
      onValue?.(value);
    },
  });
  const { data } = useQuery<Value>({ queryKey, queryFn: skipToken });
  if (!isEnabled) return undefined;
  return data === undefined ? getPlaceholder?.() : data;
}

/** Returns the document at `path`, null if it is gone, or undefined while that is unknown. */
export function useLiveDocument<Item>(
  path: string,
  options: Omit<LiveQueryOptions<Item | null>, 'listen'>,
): Item | null | undefined {
  const { backend } = useServices();
  return useLiveQuery({ ...options, listen: (observer) => listenToDocument<Item>(backend, path, observer) });
}
