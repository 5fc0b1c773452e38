import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

export interface RateLimit {
  maxCount: number;
  windowMs: number;
}

/** Each limit counts per member, or per IP address for a caller who is not signed in. */
export const RATE_LIMITS = {
  messages: { maxCount: 120, windowMs: MINUTE_MS },
  searches: { maxCount: 240, windowMs: MINUTE_MS },
  posts: { maxCount: 30, windowMs: HOUR_MS },
  projects: { maxCount: 30, windowMs: HOUR_MS },
  polls: { maxCount: 30, windowMs: HOUR_MS },
  groups: { maxCount: 30, windowMs: HOUR_MS },
  reports: { maxCount: 30, windowMs: HOUR_MS },
  comments: { maxCount: 120, windowMs: HOUR_MS },
  bids: { maxCount: 120, windowMs: HOUR_MS },
  applications: { maxCount: 120, windowMs: HOUR_MS },
  directChats: { maxCount: 120, windowMs: HOUR_MS },
  exports: { maxCount: 20, windowMs: HOUR_MS },
  listings: { maxCount: 100, windowMs: DAY_MS },
  uploads: { maxCount: 600, windowMs: DAY_MS },
  // A campus network shares one IP address.
  signInRequests: { maxCount: 2000, windowMs: HOUR_MS },
  verifications: { maxCount: 6000, windowMs: HOUR_MS },
  crashReports: { maxCount: 60, windowMs: HOUR_MS },
  general: { maxCount: 1200, windowMs: HOUR_MS },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof RATE_LIMITS;
