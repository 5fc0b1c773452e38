import type { Routes } from './routeTypes';

export interface ModerationParams {
  ModerationQueue: undefined;
  ModerationCase: { caseId: string };
  ModerationNotice: { notificationId: string };
}

export const MODERATION_ROUTES: Routes<ModerationParams> = {
  ModerationQueue: { getComponent: () => require('@/screens/moderation/ModerationQueueScreen').ModerationQueueScreen },
  ModerationCase: { getComponent: () => require('@/screens/moderation/ModerationCaseScreen').ModerationCaseScreen },
  ModerationNotice: {
    getComponent: () => require('@/screens/moderation/ModerationNoticeScreen').ModerationNoticeScreen,
  },
};
