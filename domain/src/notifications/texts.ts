import type { Locale } from '@lichthof/domain/core/locale';
import { formatCents } from '@lichthof/domain/core/money';
import { truncateText } from '@lichthof/domain/core/text';
import { ENGLISH_NOTICE_TEMPLATES, GERMAN_NOTICE_TEMPLATES } from '@lichthof/domain/moderation/notices';
import type { NotificationEvent, NotificationParams, NotificationType } from './notifications';

const SHOWN_TITLE_MAX_LENGTH = 60;

/** A push shows the two parts as its title and body. The inbox joins them and sets `title` in bold. */
export interface NotificationText {
  title: string;
  body: string;
}

/** `subject` is the quoted title of the target, or a note that it was deleted. */
type Templates = {
  [Type in NotificationType]: (subject: string, params: NotificationParams[Type]) => NotificationText;
};

const de: Templates = {
  ...GERMAN_NOTICE_TEMPLATES,
  commentAdded: (subject, { actorName }) => ({ title: actorName, body: `hat deinen Beitrag ${subject} kommentiert.` }),
  commentMarkedHelpful: (subject, { actorName }) => ({
    title: actorName,
    body: `hat deinen Kommentar zum Beitrag ${subject} als hilfreich markiert.`,
  }),
  addedToGroup: (subject, { actorName }) => ({ title: actorName, body: `hat dich zur Gruppe ${subject} hinzugefügt.` }),
  outbid: (subject, { amountCents }) => ({
    title: 'Du wurdest überboten.',
    body: `Die Auktion ${subject} steht jetzt bei ${formatCents(amountCents, 'de')}.`,
  }),
  auctionWon: (subject, { amountCents }) => ({
    title: 'Auktion gewonnen!',
    body: `Das Inserat ${subject} geht für ${formatCents(amountCents, 'de')} an dich.`,
  }),
  auctionSold: (subject, { amountCents }) => ({
    title: 'Deine Auktion ist beendet.',
    body: `Das Inserat ${subject} wurde für ${formatCents(amountCents, 'de')} ersteigert.`,
  }),
  auctionUnsold: (subject) => ({
    title: 'Deine Auktion ist beendet.',
    body: `Das Inserat ${subject} wurde nicht ersteigert.`,
  }),
  auctionWithdrawn: (subject) => ({
    title: 'Auktion zurückgezogen.',
    body: `Dein Gebot auf das Inserat ${subject} gilt nicht mehr.`,
  }),
  savedSearchMatched: (subject, { query }) => ({
    title: 'Neu im Markt!',
    body: `Das Inserat ${subject} passt zu deiner Suche „${truncateText(query, SHOWN_TITLE_MAX_LENGTH)}“.`,
  }),
  applicationReceived: (subject, { actorName }) => ({
    title: actorName,
    body: `bewirbt sich für dein Projekt ${subject}.`,
  }),
  applicationAccepted: (subject) => ({
    title: 'Du bist dabei!',
    body: `Deine Bewerbung für das Projekt ${subject} wurde angenommen.`,
  }),
  applicationDeclined: (subject) => ({
    title: 'Diesmal hat es nicht geklappt.',
    body: `Deine Bewerbung für das Projekt ${subject} wurde abgelehnt.`,
  }),
  applicationWithdrawn: (subject, { actorName }) => ({
    title: actorName,
    body: `hat die Bewerbung für dein Projekt ${subject} zurückgezogen.`,
  }),
  pollClosed: (subject, { totalVotes }) => ({
    title: 'Deine Umfrage ist beendet.',
    body: `Die Umfrage ${subject} hat ${totalVotes} ${totalVotes === 1 ? 'Stimme' : 'Stimmen'} erhalten.`,
  }),
};

const en: Templates = {
  ...ENGLISH_NOTICE_TEMPLATES,
  commentAdded: (subject, { actorName }) => ({ title: actorName, body: `commented on your post ${subject}.` }),
  commentMarkedHelpful: (subject, { actorName }) => ({
    title: actorName,
    body: `marked your comment on the post ${subject} as helpful.`,
  }),
  addedToGroup: (subject, { actorName }) => ({ title: actorName, body: `added you to the group ${subject}.` }),
  outbid: (subject, { amountCents }) => ({
    title: 'You were outbid.',
    body: `The auction ${subject} is now at ${formatCents(amountCents, 'en')}.`,
  }),
  auctionWon: (subject, { amountCents }) => ({
    title: 'You won the auction!',
    body: `The item ${subject} is yours for ${formatCents(amountCents, 'en')}.`,
  }),
  auctionSold: (subject, { amountCents }) => ({
    title: 'Your auction has ended.',
    body: `The item ${subject} went for ${formatCents(amountCents, 'en')}.`,
  }),
  auctionUnsold: (subject) => ({ title: 'Your auction has ended.', body: `The item ${subject} found no buyer.` }),
  auctionWithdrawn: (subject) => ({
    title: 'Auction withdrawn.',
    body: `Your bid on the item ${subject} no longer counts.`,
  }),
  savedSearchMatched: (subject, { query }) => ({
    title: 'New on the market!',
    body: `The listing ${subject} matches your search “${truncateText(query, SHOWN_TITLE_MAX_LENGTH)}”.`,
  }),
  applicationReceived: (subject, { actorName }) => ({ title: actorName, body: `applied to your project ${subject}.` }),
  applicationAccepted: (subject) => ({
    title: 'You are in!',
    body: `Your application to the project ${subject} was accepted.`,
  }),
  applicationDeclined: (subject) => ({
    title: 'Not this time.',
    body: `Your application to the project ${subject} was declined.`,
  }),
  applicationWithdrawn: (subject, { actorName }) => ({
    title: actorName,
    body: `withdrew their application to your project ${subject}.`,
  }),
  pollClosed: (subject, { totalVotes }) => ({
    title: 'Your poll has closed.',
    body: `The poll ${subject} received ${totalVotes} ${totalVotes === 1 ? 'vote' : 'votes'}.`,
  }),
};

/** The push that tells moderators of a new case. It has no inbox entry. */
export const CASE_OPENED_TEXTS: Record<Locale, NotificationText> = {
  de: { title: 'Neue Meldung.', body: 'Ein Fall wurde zur Prüfung eingereicht.' },
  en: { title: 'New report.', body: 'A case was submitted for review.' },
};

const TEXTS = {
  de: { templates: de, quoteTitle: (title: string) => `„${title}“`, deletedSubject: '(gelöscht)' },
  en: { templates: en, quoteTitle: (title: string) => `“${title}”`, deletedSubject: '(deleted)' },
};

export function formatNotification<Type extends NotificationType>(
  notification: NotificationEvent<Type> & { title: string | null },
  locale: Locale,
): NotificationText {
  const { templates, quoteTitle, deletedSubject } = TEXTS[locale];
  const { type, title } = notification;
  const subject = title === null ? deletedSubject : quoteTitle(truncateText(title, SHOWN_TITLE_MAX_LENGTH));
  return templates[type](subject, notification);
}
