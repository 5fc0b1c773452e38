import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';
import { TextPrimitivesContext } from '@/components/ui/textPrimitives';
import { createApp } from '@/createApp';
import type { AppServices } from '@/services/services';
import { AccountPicker } from './AccountPicker';
import { BROWSER_TEXT_PRIMITIVES } from './browserTextPrimitives';

export function createDevApp(services: AppServices): ComponentType {
  const App = createApp(services);
  return function DevApp(): ReactNode {
    return (
      <>
        {Platform.OS === 'web' ? (
          <TextPrimitivesContext value={BROWSER_TEXT_PRIMITIVES}>
            <App />
          </TextPrimitivesContext>
        ) : (
          <App />
        )}
        <AccountPicker backend={services.backend} />
      </>
    );
  };
}
