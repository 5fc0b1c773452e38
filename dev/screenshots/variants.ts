import type { Locale } from '@lichthof/domain/core/locale';

interface Phone {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
}

export interface Variant extends Phone {
  name: string;
  locale: Locale;
  colorScheme: 'light' | 'dark';
  fontScale: number;
}

/** Every scene is opened on this phone, and then switched to its variants. */
export const PHONE: Phone = { viewport: { width: 390, height: 844 }, insets: { top: 54, bottom: 34 } };
const SMALL_PHONE: Phone = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

function createVariants(phone: Phone): Variant[] {
  return (['de', 'en'] as const).flatMap((locale) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      ...phone,
      name: `${locale}-${colorScheme}-${phone.viewport.width}`,
      locale,
      colorScheme,
      fontScale: 1,
    })),
  );
}

export const VARIANTS: Variant[] = [
  ...createVariants(PHONE),
  ...createVariants(SMALL_PHONE),
  { ...PHONE, name: 'large-text', locale: 'de', colorScheme: 'light', fontScale: 2 },
];
