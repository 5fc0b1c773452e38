import { FORM_OPTIONS, type Routes } from './routeTypes';

export interface SharingParams {
  PollQrCode: { pollId: string };
}

export const SHARING_ROUTES: Routes<SharingParams> = {
  PollQrCode: {
    getComponent: () => require('@/screens/sharing/PollQrCodeScreen').PollQrCodeScreen,
    options: FORM_OPTIONS,
  },
};
