import type { Page } from 'playwright-core';
import type { Translations } from '@/i18n/translations';
import type { TestLoginName } from '@lichthof/dev/testLogins';

export interface SceneContext {
  page: Page;
  /** The texts of the language in which the scene is opened. */
  texts: Translations;
  /** A seed for input that must differ between languages, such as an address that receives mail. */
  uniqueId: string;
  mailInboxUrl: string;
}

/** Operates the app as a member would. */
export type Step = (context: SceneContext) => Promise<unknown>;

/** One screen in one state. Every scene starts from a fresh app. */
export interface Scene {
  name: string;
  login?: TestLoginName;
  open?: Step;
}
