import { describe, expect, it } from 'vitest';
import { addReport, checkResolution, getPurgeTimeMs, resolveReportRequestSchema } from './cases';

describe('resolveReportRequestSchema', () => {
  it.each(['hide', 'suspend'])('requires an explanation to %s', (action) => {
    expect(resolveReportRequestSchema.safeParse({ reportId: 'a', action, explanation: ' ' }).success).toBe(false);
  });

  it('accepts a dismissal without an explanation', () => {
    expect(resolveReportRequestSchema.safeParse({ reportId: 'a', action: 'dismiss' }).success).toBe(true);
  });
});

describe('checkResolution', () => {
  const openCase = { targetType: 'post', ownerId: 'owner', action: null } as const;
  const request = { reportId: 'a', action: 'hide', explanation: 'Spam' } as const;

  it('admits a decision on an open case', () => {
    expect(checkResolution(openCase, 'moderator', request)).toBeNull();
  });

  it('refuses a moderator who owns the item', () => {
    expect(checkResolution(openCase, 'owner', request)).toEqual({ status: 'ownCase' });
  });

  it('confirms a repeated decision', () => {
    expect(checkResolution({ ...openCase, action: 'hide' }, 'moderator', request)).toEqual({ status: 'ok' });
  });

  it('refuses a different second decision', () => {
    expect(checkResolution({ ...openCase, action: 'dismiss' }, 'moderator', request)).toEqual({
      status: 'caseDecided',
    });
  });

  it('refuses to hide a member', () => {
    expect(checkResolution({ ...openCase, targetType: 'user' }, 'moderator', request)).toEqual({
      status: 'measureUnavailable',
    });
  });

  it('refuses a suspension for an item without an owner', () => {
    expect(checkResolution({ ...openCase, ownerId: null }, 'moderator', { ...request, action: 'suspend' })).toEqual({
      status: 'measureUnavailable',
    });
  });
});

it('lists a reason once, however many reports give it', () => {
  expect(addReport({ reasons: ['spam'], reportCount: 1, details: '' }, { reason: 'spam', details: 'Advert' })).toEqual({
    reasons: ['spam'],
    reportCount: 2,
    details: 'Advert',
  });
});

it('schedules the purge six calendar months after the decision', () => {
  expect(getPurgeTimeMs(Date.UTC(2027, 8, 15, 12))).toBe(Date.UTC(2028, 2, 15, 12));
});
