import { useState, type ReactNode } from 'react';
import { Text, type TextProps } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** A `Text` whose changes a screen reader speaks. */
export function LiveText(props: TextProps & { children: string }): ReactNode {
  const [initialText] = useState(props.children);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && props.children !== initialText) setHasChanged(true);
  useAnnouncement(hasChanged ? props.children : null);
  return <Text {...props} />;
}
