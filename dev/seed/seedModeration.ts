import { randomUUID } from 'node:crypto';
import type { ReportReason } from '@lichthof/domain/moderation/reports';
import type { TargetRef } from '@lichthof/domain/moderation/targets';
import type { TestLoginName } from '@lichthof/dev/testLogins';
import { createPost } from '@lichthof/functions/feed/posts';
import { createListing } from '@lichthof/functions/market/saveListing';
import { completeAction } from '@lichthof/functions/moderation/completeAction';
import { createReport } from '@lichthof/functions/moderation/createReport';
import { resolveReport } from '@lichthof/functions/moderation/decisions';
import { requireOk, uploadBytes } from './actors';
import { renderIllustration } from './sampleFiles';
import { backdateServices, type SeedContext } from './seedContext';

// Older than the other samples, so that reported items are not the first thing in a list.
const CONTENT_AGE_MINUTES = 12 * 24 * 60;
const DECISION_AGE_MINUTES = 2 * 24 * 60;

/** No list shows a hidden post, so a scene opens this one by its id. */
export const HIDDEN_POST_ID = '5d0c7a4e-1b2f-4c63-9a8d-3e7f6b1c2d90';

interface SampleReport {
  reporter: TestLoginName;
  ageMinutes: number;
  reason: ReportReason;
  details?: string;
}

async function seedPost(
  { services, members }: SeedContext,
  author: TestLoginName,
  title: string,
  body: string,
  id: string = randomUUID(),
): Promise<TargetRef> {
  await requireOk(
    createPost(backdateServices(services, CONTENT_AGE_MINUTES), members[author], {
      id,
      type: 'idea',
      title,
      body,
      tags: [],
      attachmentKeys: [],
    }),
  );
  return { targetType: 'post', targetId: id };
}

async function seedListing({ services, members }: SeedContext): Promise<TargetRef> {
  const id = randomUUID();
  const photoKey = await uploadBytes(services, members.marc, 'listing', await renderIllustration('laptop'));
  await requireOk(
    createListing(backdateServices(services, CONTENT_AGE_MINUTES), members.marc, {
      id,
      title: 'Laptop, neu, nur Vorkasse',
      description: 'Originalverpackt. Ich bin gerade im Ausland und verschicke nach Zahlungseingang.',
      category: 'tech',
      condition: 'new',
      photoKeys: [photoKey],
      mode: 'fixed',
      priceCents: 12_000,
    }),
  );
  return { targetType: 'listing', targetId: id };
}

async function seedReport(
  { services, members }: SeedContext,
  target: TargetRef,
  { reporter, ageMinutes, ...fields }: SampleReport,
): Promise<string> {
  const id = randomUUID();
  await requireOk(
    createReport(backdateServices(services, ageMinutes), members[reporter], { id, ...target, ...fields }),
  );
  return id;
}

async function seedDecision(
  context: SeedContext,
  target: TargetRef,
  reason: ReportReason,
  decision: { action: string; explanation: string; alsoHide?: boolean },
): Promise<void> {
  const reportId = await seedReport(context, target, {
    reporter: 'elif',
    ageMinutes: DECISION_AGE_MINUTES + 90,
    reason,
  });
  const services = backdateServices(context.services, DECISION_AGE_MINUTES);
  await requireOk(resolveReport(services, context.members.moderator, { reportId, ...decision }));
  await completeAction(services, `${reportId}_${decision.action}`);
}

export async function seedModeration(context: SeedContext): Promise<void> {
  const listing = await seedListing(context);
  await seedReport(context, listing, {
    reporter: 'jonas',
    ageMinutes: 310,
    reason: 'fraud',
    details: 'Verlangt eine Überweisung vorab.',
  });
  await seedReport(context, listing, {
    reporter: 'mira',
    ageMinutes: 45,
    reason: 'fraud',
    details: 'Das Foto stammt aus einem Onlineshop.',
  });
  const advert = await seedPost(
    context,
    'marc',
    'Ich schreibe deine Hausarbeit in 48 Stunden',
    'Jetzt 20 % Rabatt sichern!',
  );
  await seedReport(context, advert, { reporter: 'paul', ageMinutes: 70, reason: 'spam' });

  const examOffer = await seedPost(
    context,
    'marc',
    'Klausur Mechanik II vorab zu verkaufen',
    'Mit Lösungen, 50 € pro Kopie.',
    HIDDEN_POST_ID,
  );
  await seedDecision(context, examOffer, 'illegal', {
    action: 'hide',
    explanation: 'Der Handel mit unveröffentlichten Prüfungsaufgaben ist nicht erlaubt.',
  });
  const insult = await seedPost(
    context,
    'yuna',
    'Wer so fragt, hat an der Uni nichts verloren',
    'Du weißt genau, dass du gemeint bist.',
  );
  await seedDecision(context, insult, 'harassment', {
    action: 'suspend',
    alsoHide: true,
    explanation:
      'Du hast ein anderes Mitglied wiederholt herabgesetzt. Beleidigung und Belästigung sind nicht erlaubt.',
  });
}
