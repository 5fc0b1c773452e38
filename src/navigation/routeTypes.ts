import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { LucideIcon } from 'lucide-react-native';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

export interface Route {
  /** Calls `require`, so that the screen's module is evaluated when it is first shown. */
  getComponent: () => ComponentType;
  options?: NativeStackNavigationOptions;
}

export type Routes<Params> = Record<keyof Params, Route>;

export interface Tab extends Pick<Route, 'getComponent'> {
  name: string;
  titleKey: ParseKeys;
  icon: LucideIcon;
}

// A native modal presentation would cover the portal that holds sheets, dialogs and toasts.
export const FORM_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };
