import type { ComponentType, ReactNode } from 'react';
import { createApp } from '@/createApp';
import type { AppServices } from '@/services/services';
import { AccountPicker } from './AccountPicker';

export function createDevApp(services: AppServices): ComponentType {
  const App = createApp(services);
  return function DevApp(): ReactNode {
    return (
      <>
        <App />
        <AccountPicker backend={services.backend} />
      </>
    );
  };
}
