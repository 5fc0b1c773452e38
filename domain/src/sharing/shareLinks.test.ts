import { describe, expect, it } from 'vitest';
import { APP_LINK_PATH_PREFIXES } from '@lichthof/domain/core/appIdentity';
import { DAY_MS } from '@lichthof/domain/core/time';
import { getPendingTarget, getShareUrl, parseShareUrl } from './shareLinks';

const ORIGIN = 'https://lichthof.example';
const PREFIXES = [ORIGIN, 'lichthof://'];
const TARGET = { type: 'poll', id: 'a1' } as const;

it('builds a link that the phone passes to the app', () => {
  const url = getShareUrl(ORIGIN, TARGET);
  expect(APP_LINK_PATH_PREFIXES.some((prefix) => url.startsWith(`${ORIGIN}${prefix}`))).toBe(true);
});

describe('parseShareUrl', () => {
  it.each([
    getShareUrl(ORIGIN, TARGET),
    `${ORIGIN}/share/poll/a1/`,
    `${ORIGIN}/share/poll/a1?utm_source=chat#top`,
    'lichthof://share/poll/a1',
  ])('returns the target of %s', (url) => {
    expect(parseShareUrl(url, PREFIXES)).toEqual(TARGET);
  });

  it.each([
    'https://other.example/share/poll/a1',
    `${ORIGIN}.other.example/share/poll/a1`,
    `${ORIGIN}/sign-in?token=a1`,
    `${ORIGIN}/share/conversation/a1`,
    `${ORIGIN}/share/poll/`,
    `${ORIGIN}/share/poll/a1/tallies`,
    `${ORIGIN}/share/poll/a1%2Ftallies`,
    `${ORIGIN}/share/poll/__name__`,
  ])('returns null for %s', (url) => {
    expect(parseShareUrl(url, PREFIXES)).toBeNull();
  });
});

describe('getPendingTarget', () => {
  const link = { target: TARGET, receivedAtMs: 0 };

  it('returns the target within a day', () => {
    expect(getPendingTarget(link, DAY_MS - 1)).toEqual(TARGET);
  });

  it('returns null after a day', () => {
    expect(getPendingTarget(link, DAY_MS)).toBeNull();
  });
});
