import { describe, expect, it } from 'vitest';
import { applyRequestSchema, checkDecision, fillRole } from './applications';

describe('applyRequestSchema', () => {
  it.each([
    [10, 'tooShort:20'],
    [19, 'tooShort:20'],
    [20, undefined],
    [500, undefined],
    [501, 'tooLong:500'],
  ])('counts a pitch of %i emoji in code points', (length, expectedMessage) => {
    const { error } = applyRequestSchema.safeParse({ projectId: 'project', pitch: '😀'.repeat(length) });
    expect(error?.issues[0]?.message).toBe(expectedMessage);
  });
});

describe('fillRole', () => {
  it('keeps the project open while a role remains', () => {
    expect(fillRole({ status: 'open', openRoles: 2, acceptedCount: 0 })).toEqual({
      status: 'open',
      openRoles: 1,
      acceptedCount: 1,
    });
  });

  it('closes the project with the last role', () => {
    expect(fillRole({ status: 'open', openRoles: 1, acceptedCount: 1 })).toEqual({
      status: 'closed',
      openRoles: 0,
      acceptedCount: 2,
    });
  });
});

describe('checkDecision', () => {
  it.each([
    ['open', 'pending', 'accepted', null],
    ['closed', 'pending', 'withdrawn', null],
    ['closed', 'accepted', 'accepted', { status: 'ok' }],
    ['closed', 'pending', 'accepted', { status: 'projectClosed' }],
    ['closed', 'declined', 'accepted', { status: 'projectClosed' }],
    ['open', 'withdrawn', 'accepted', { status: 'alreadyDecided' }],
    ['open', 'accepted', 'withdrawn', { status: 'alreadyDecided' }],
  ] as const)('answers project %s, application %s, decision %s with %j', (projectStatus, state, decision, expected) => {
    expect(checkDecision(projectStatus, state, decision)).toEqual(expected);
  });
});
