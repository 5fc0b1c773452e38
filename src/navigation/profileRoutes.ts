import { FORM_OPTIONS, type Routes } from './routeTypes';

export interface ProfileParams {
  MemberProfile: { userId: string };
  EditProfile: undefined;
  Notifications: undefined;
  BlockedMembers: undefined;
  DeleteAccount: undefined;
}

export const PROFILE_ROUTES: Routes<ProfileParams> = {
  MemberProfile: { getComponent: () => require('@/screens/profile/MemberProfileScreen').MemberProfileScreen },
  EditProfile: {
    getComponent: () => require('@/screens/profile/EditProfileScreen').EditProfileScreen,
    options: FORM_OPTIONS,
  },
  DeleteAccount: { getComponent: () => require('@/screens/accountData/DeleteAccountScreen').DeleteAccountScreen },
  Notifications: { getComponent: () => require('@/screens/notifications/NotificationsScreen').NotificationsScreen },
  BlockedMembers: { getComponent: () => require('@/screens/blocking/BlockedMembersScreen').BlockedMembersScreen },
};
