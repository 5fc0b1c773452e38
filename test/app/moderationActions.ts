import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import type { TargetType } from '@lichthof/domain/moderation/targets';
import { createMember, writeStoredFields, type TestInstitution, type TestMember } from '@test/http/httpClient';
import { pressControl } from './actions';
import { openSettingsScreen } from './profileActions';

export async function createModerator(institution: TestInstitution) {
  const moderator = await createMember(institution, 'Kim Berger');
  await writeStoredFields(`users/${moderator.id}`, { role: 'moderator' });
  return moderator;
}

export async function createReport(reporter: TestMember, targetType: TargetType, targetId: string) {
  const id = randomUUID();
  await reporter.call('createReport', { id, targetType, targetId, reason: 'harassment' });
  return id;
}

/** Fills in and sends the open report sheet. */
export async function sendReport() {
  await pressControl('Insult or harassment', 'radio');
  await pressControl('Send report');
  await screen.findByText('Thank you for your report');
}

/** All tests share one queue, so `text` must be unique to the case. */
export async function openCase(tab: RegExp, text: string) {
  await openSettingsScreen();
  await pressControl('Moderation');
  await pressControl(tab, 'tab');
  fireEvent.press(await screen.findByText(text));
  await screen.findByText('A copy from the time of the report. Only moderators see it.');
}
