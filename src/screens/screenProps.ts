import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The global parameter list as a type alias, which React Navigation's generics require. */
export type RouteParams = { [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name] };

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
