import type { CaseAction } from './cases';
import type { TargetType } from './targets';

interface Statement {
  explanation: string;
  /** The operator's address for objections. */
  contactEmail: string;
}

/** The parameters of the notifications about moderation. None names the reporter or the moderator. */
export interface NoticeParams {
  contentHidden: Statement & { targetType: TargetType };
  contentRestored: { targetType: TargetType };
  accountSuspended: Statement;
  suspensionLifted: object;
  reportResolved: { action: CaseAction; contactEmail: string };
}

export type NoticeEvent = { [Type in keyof NoticeParams]: { type: Type } & NoticeParams[Type] }[keyof NoticeParams];

type NoticeTemplates = {
  [Type in keyof NoticeParams]: (subject: string, params: NoticeParams[Type]) => { title: string; body: string };
};

const GERMAN_ITEMS: Record<TargetType, string> = {
  post: 'Dein Beitrag',
  comment: 'Dein Kommentar',
  listing: 'Dein Inserat',
  project: 'Dein Projekt',
  application: 'Deine Bewerbung',
  poll: 'Deine Umfrage',
  message: 'Deine Nachricht',
  conversation: 'Dein Chat',
  user: 'Dein Profil',
};

const GERMAN_OUTCOMES: Record<CaseAction, string> = {
  hide: 'Wir haben den Inhalt ausgeblendet. Danke für deinen Hinweis.',
  suspend: 'Wir haben das Konto gesperrt. Danke für deinen Hinweis.',
  dismiss: 'Wir haben keinen Verstoß gegen die Regeln festgestellt.',
};

export const GERMAN_NOTICE_TEMPLATES: NoticeTemplates = {
  contentHidden: (_subject, { targetType }) => ({
    title: `${GERMAN_ITEMS[targetType]} wurde ausgeblendet.`,
    body: 'Lies die Begründung und wie du widersprechen kannst.',
  }),
  contentRestored: (_subject, { targetType }) => ({
    title: `${GERMAN_ITEMS[targetType]} ist wieder sichtbar.`,
    body: 'Wir haben unsere Entscheidung zurückgenommen.',
  }),
  accountSuspended: () => ({
    title: 'Dein Konto wurde gesperrt.',
    body: 'Lies die Begründung und wie du widersprechen kannst.',
  }),
  suspensionLifted: () => ({ title: 'Deine Sperre ist aufgehoben.', body: 'Du kannst Lichthof wieder nutzen.' }),
  reportResolved: (_subject, { action }) => ({ title: 'Deine Meldung wurde geprüft.', body: GERMAN_OUTCOMES[action] }),
};

const ENGLISH_ITEMS: Record<TargetType, string> = {
  post: 'Your post',
  comment: 'Your comment',
  listing: 'Your listing',
  project: 'Your project',
  application: 'Your application',
  poll: 'Your poll',
  message: 'Your message',
  conversation: 'Your chat',
  user: 'Your profile',
};

const ENGLISH_OUTCOMES: Record<CaseAction, string> = {
  hide: 'We have hidden the content. Thank you for telling us.',
  suspend: 'We have suspended the account. Thank you for telling us.',
  dismiss: 'We found no violation of the rules.',
};

export const ENGLISH_NOTICE_TEMPLATES: NoticeTemplates = {
  contentHidden: (_subject, { targetType }) => ({
    title: `${ENGLISH_ITEMS[targetType]} was hidden.`,
    body: 'Read why, and how you can object.',
  }),
  contentRestored: (_subject, { targetType }) => ({
    title: `${ENGLISH_ITEMS[targetType]} is visible again.`,
    body: 'We have reversed our decision.',
  }),
  accountSuspended: () => ({ title: 'Your account was suspended.', body: 'Read why, and how you can object.' }),
  suspensionLifted: () => ({ title: 'Your suspension is lifted.', body: 'You can use Lichthof again.' }),
  reportResolved: (_subject, { action }) => ({ title: 'Your report was reviewed.', body: ENGLISH_OUTCOMES[action] }),
};
