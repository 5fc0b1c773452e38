import type { Locale } from '@lichthof/domain/core/locale';
import { accountData } from './texts/accountData';
import { accounts } from './texts/accounts';
import { auctions } from './texts/auctions';
import { chat } from './texts/chat';
import { blocking } from './texts/blocking';
import { common } from './texts/common';
import { feed } from './texts/feed';
import { listingDetail } from './texts/listingDetail';
import { listingForm } from './texts/listingForm';
import { market } from './texts/market';
import { media } from './texts/media';
import { moderation } from './texts/moderation';
import { notifications } from './texts/notifications';
import { polls } from './texts/polls';
import { profile } from './texts/profile';
import { projects } from './texts/projects';
import { saved } from './texts/saved';
import { search } from './texts/search';
import { settings } from './texts/settings';
import { sharing } from './texts/sharing';

/** Each section is the first segment of its keys. A section may define `refusals` and `validation` codes. */
export const SECTIONS = {
  accountData,
  accounts,
  auctions,
  blocking,
  chat,
  common,
  feed,
  listingDetail,
  listingForm,
  market,
  media,
  moderation,
  notifications,
  polls,
  profile,
  projects,
  saved,
  search,
  settings,
  sharing,
};

export type Translations = { [Name in keyof typeof SECTIONS]: (typeof SECTIONS)[Name]['de'] };

export function getTranslations(locale: Locale): Translations {
  return Object.fromEntries(Object.entries(SECTIONS).map(([name, texts]) => [name, texts[locale]])) as Translations;
}
