import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { GROUP_NAME_MAX_LENGTH } from '@lichthof/domain/chat/groups';
import { truncateText } from '@lichthof/domain/core/text';
import type { Application } from '@lichthof/domain/projects/applications';
import { getTeamChatId, type Project } from '@lichthof/domain/projects/projects';
import { getAcceptedWithoutChatQuery } from '@lichthof/domain/projects/queries';
import { ensureGroupMembers } from '@lichthof/functions/chat/groups';
import { getConversationRef } from '@lichthof/functions/chat/references';
import { forEachPage, ignoreStaleTarget } from '@lichthof/functions/core/firestore';
import type { Services } from '@lichthof/functions/services/services';
import { getProjectRef } from './references';

/** A stored name is not translated, and this word is the same in German and English. */
const HIDDEN_PROJECT_CHAT_NAME = 'Team';

function getTeamChatName({ title, hidden }: Pick<Project, 'title' | 'hidden'>): string {
  return hidden ? HIDDEN_PROJECT_CHAT_NAME : truncateText(title, GROUP_NAME_MAX_LENGTH);
}

/** Takes the title of a project that was just hidden out of its chat's name, or puts it back. A name that the admin chose stays. */
export async function updateTeamChatName(
  firestore: Firestore,
  transaction: Transaction,
  { id, title, hidden }: Project,
): Promise<void> {
  const chatRef = getConversationRef(firestore, getTeamChatId(id));
  const chat = (await transaction.get(chatRef)).data();
  if (chat?.kind === 'group' && chat.name === getTeamChatName({ title, hidden: !hidden })) {
    transaction.update(chatRef, { name: getTeamChatName({ title, hidden }) });
  }
}

/** Marks each added application, so that a later run does not bring back a member who has left the chat. */
export function addAcceptedToTeamChat(services: Services, project: Project): Promise<void> {
  const { firestore } = services;
  const teamChatId = getTeamChatId(project.id);
  return forEachPage<Application>(firestore, getAcceptedWithoutChatQuery(project.id), async (documents) => {
    await ensureGroupMembers(services, {
      id: teamChatId,
      name: getTeamChatName(project),
      adminId: project.ownerId,
      memberIds: [project.ownerId, ...documents.map((document) => document.data().applicantId)],
      contextRef: { type: 'project', id: project.id },
    });
    const batch = firestore.batch().update(getProjectRef(firestore, project.id), { teamChatId });
    for (const { ref } of documents) batch.update(ref, { teamChatId });
    await batch.commit().catch(ignoreStaleTarget);
  });
}
