import {
  onlineManager,
  QueryClient,
  QueryClientProvider,
  QueryObserver,
  skipToken,
  type QueryKey,
} from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createElement, type PropsWithChildren } from 'react';
import { useCachedRoomsStore } from '@/stores/cachedRooms';
import { evictChatCache, registerRestoredRooms, useChatCacheEviction } from './cache';
import { chatKeys } from './keys';

const MESSAGES_KEY = chatKeys.getMessagesKey('room');
const conversation = { id: 'room', deletedMessageCount: 0 };
const afterDeletion = { ...conversation, deletedMessageCount: 1 };
let queryClient: QueryClient;

const setRecent = (...items: object[]) => queryClient.setQueryData(chatKeys.getRecentKey(), { items });
const observeQuery = (queryKey: QueryKey) =>
  new QueryObserver(queryClient, { queryKey, queryFn: skipToken }).subscribe(() => {});

function cacheRoom({ hasPhotos = false } = {}) {
  queryClient.setQueryData(MESSAGES_KEY, { items: [{ id: 'message' }] });
  useCachedRoomsStore.setState({ rooms: { room: { deletedMessageCount: 0, hasPhotos } } });
}

beforeEach(() => {
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  jest.clearAllMocks();
});

describe('cached messages', () => {
  beforeEach(() => cacheRoom());

  it('stay for an unchanged recent conversation', () => {
    setRecent(conversation);
    evictChatCache(queryClient);
    expect(queryClient.getQueryData(MESSAGES_KEY)).toBeDefined();
  });

  it.each([
    ['after a deletion', [afterDeletion]],
    ['when the conversation is no longer recent', []],
  ])('are evicted %s', (_name, recentConversations) => {
    setRecent(...recentConversations);
    evictChatCache(queryClient);
    expect(queryClient.getQueryData(MESSAGES_KEY)).toBeUndefined();
  });

  it('are evicted when the phone notices its connection only after the deletion has arrived', async () => {
    const wrapper = ({ children }: PropsWithChildren) =>
      createElement(QueryClientProvider, { client: queryClient }, children);
    onlineManager.setOnline(false);
    setRecent(afterDeletion);
    const { unmount } = renderHook(useChatCacheEviction, { wrapper });

    onlineManager.setOnline(true);

    await waitFor(() => expect(queryClient.getQueryData(MESSAGES_KEY)).toBeUndefined());
    unmount();
  });

  it('stay while their room is open', () => {
    observeQuery(MESSAGES_KEY);
    setRecent(afterDeletion);
    evictChatCache(queryClient);
    expect(queryClient.getQueryData(MESSAGES_KEY)).toBeDefined();
  });

  it('stay while an open chat list reports their conversation', () => {
    queryClient.setQueryData(chatKeys.getListKey('group'), { items: [conversation] });
    observeQuery(chatKeys.getListKey('group'));
    evictChatCache(queryClient);
    expect(queryClient.getQueryData(MESSAGES_KEY)).toBeDefined();
  });
});

describe('messages that release 1.0.0 cached', () => {
  beforeEach(() => {
    useCachedRoomsStore.setState({ rooms: {} });
    queryClient.setQueryData(MESSAGES_KEY, { items: [{ id: 'message', imageKey: null }] });
    setRecent(conversation);
    registerRestoredRooms(queryClient);
  });

  it('stay after the update', () => {
    evictChatCache(queryClient);
    expect(queryClient.getQueryData(MESSAGES_KEY)).toBeDefined();
  });

  it('are evicted after a deletion', () => {
    setRecent(afterDeletion);
    evictChatCache(queryClient);
    expect(queryClient.getQueryData(MESSAGES_KEY)).toBeUndefined();
  });
});

it.each([
  ['chat list', chatKeys.getListKey('group'), { items: [conversation] }],
  ['conversation', chatKeys.getConversationKey('room'), conversation],
])('evicts the preview in a %s without a listener', (_name, queryKey, data) => {
  queryClient.setQueryData(queryKey, data);
  evictChatCache(queryClient);
  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});

it.each([
  { hasPhotos: true, expectedCount: 1 },
  { hasPhotos: false, expectedCount: 0 },
])(
  'clears the image cache $expectedCount times for an evicted room with hasPhotos $hasPhotos',
  ({ hasPhotos, expectedCount }) => {
    cacheRoom({ hasPhotos });
    setRecent(afterDeletion);
    evictChatCache(queryClient);
    expect(jest.mocked(Image).clearDiskCache.mock.calls).toHaveLength(expectedCount);
  },
);
