import { openURL } from 'expo-linking';
import { tokenize } from 'linkifyjs';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText } from 'react-native';
import { showToast } from '@/stores/toast';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { Text, type TextProps } from './Text';

const OPENABLE_URL_PATTERN = /^(https?|mailto):/i;

/** Shows a member's text with its web and e-mail addresses as links. */
export function LinkedText({
  text,
  linkColor = 'primary',
  ...props
}: TextProps & { text: string; linkColor?: ColorName }): ReactNode {
  const { t } = useTranslation();
  const linkStyle = { color: useTheme().colors[linkColor], textDecorationLine: 'underline' } as const;
  const tokens = useMemo(() => tokenize(text), [text]);
  return (
    <Text {...props}>
      {tokens.map((token, index) => {
        const url = token.toHref('https');
        if (!token.isLink || !OPENABLE_URL_PATTERN.test(url)) return token.toString();
        return (
          <NativeText
            key={index}
            role="link"
            style={linkStyle}
            onPress={() => void openURL(url).catch(() => showToast(t('common.linkFailed')))}
          >
            {token.toString()}
          </NativeText>
        );
      })}
    </Text>
  );
}
