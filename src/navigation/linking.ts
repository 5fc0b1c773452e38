import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { SIGN_IN_PATH } from '@lichthof/domain/accounts/signIn';

export function createLinking(publicOrigin: string): LinkingOptions<ParamListBase> {
  return {
    prefixes: [publicOrigin, createURL('/'), 'lichthof://'],
    config: { screens: { SignInLink: SIGN_IN_PATH } },
  };
}
