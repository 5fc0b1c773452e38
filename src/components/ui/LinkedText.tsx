import { useMemo, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { openLink, splitAtLinks } from './links';
import { Text, type TextProps } from './Text';

/** Shows a member's text with its web and e-mail addresses as links. */
export function LinkedText({
  text,
  linkColor = 'primary',
  ...props
}: TextProps & { text: string; linkColor?: ColorName }): ReactNode {
  const linkStyle = { color: useTheme().colors[linkColor], textDecorationLine: 'underline' } as const;
  const parts = useMemo(() => splitAtLinks(text), [text]);
  return (
    <Text {...props}>
      {parts.map(({ text: partText, url }, index) =>
        url === undefined ? (
          partText
        ) : (
          <NativeText key={index} role="link" style={linkStyle} onPress={() => openLink(url)}>
            {partText}
          </NativeText>
        ),
      )}
    </Text>
  );
}
