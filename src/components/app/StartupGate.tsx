import { useIsRestoring } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { useLanguageSync } from '@/i18n/i18n';
import { loadStores } from '@/stores/persistedStores';
import { FONT_ASSETS } from '@/theme/typography';

/** Keeps the splash screen until fonts, stores and cached content are loaded. It waits for no network request. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);
  const isRestoringCache = useIsRestoring();
  const isReady = (areFontsLoaded || fontError !== null) && areStoresLoaded && !isRestoringCache;
  useLanguageSync();

  useEffect(() => {
    void loadStores().then(() => setAreStoresLoaded(true));
  }, []);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady ? children : null;
}
