import { describe, expect, it } from 'vitest';
import { appendMembers, removeMember } from './groups';

describe('removeMember', () => {
  const membership = { memberIds: ['first', 'second', 'third'], adminId: 'first' };

  it('passes the admin role to the longest-standing member', () => {
    expect(removeMember(membership, 'first')).toEqual({ memberIds: ['second', 'third'], adminId: 'second' });
  });

  it('keeps the admin when another member leaves', () => {
    expect(removeMember(membership, 'second')?.adminId).toBe('first');
  });

  it('returns null for the last member', () => {
    expect(removeMember({ memberIds: ['first'], adminId: 'first' }, 'first')).toBeNull();
  });
});

it('keeps the position of a member who is added again', () => {
  expect(appendMembers(['first', 'second'], ['third', 'first'])).toEqual(['first', 'second', 'third']);
});
