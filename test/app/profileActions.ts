import { screen } from '@testing-library/react-native';
import { pressControl } from './actions';

export async function openSettingsScreen() {
  await pressControl('Your profile');
  await pressControl('Settings');
}

/** Signs out from a tab. The second press confirms. */
export async function signOut() {
  await openSettingsScreen();
  await pressControl('Sign out');
  await screen.findByText('Sign out?');
  await pressControl('Sign out');
  await screen.findByLabelText('University e-mail');
}
