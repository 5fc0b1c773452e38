import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Listing } from '@lichthof/domain/market/listings';
import { useOpenDirectChat } from '@/components/chat/useOpenDirectChat';
import { ActionBar } from '@/components/layout/ActionBar';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

export function ListingActionBar({ caption, children }: { caption?: string; children: ReactNode }): ReactNode {
  return (
    <ActionBar>
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary" isCentered>
          {caption}
        </Text>
      )}
      <Row wraps>{children}</Row>
    </ActionBar>
  );
}

/** Shares the width of the bar with its neighbour, and takes a row of its own where that is too narrow. */
export function BarButton(props: ComponentProps<typeof Button>): ReactNode {
  return <Button {...props} style={styles.button} shapeStyle={styles.buttonShape} />;
}

interface ChatButtonProps {
  listing: Listing;
  partnerId: string;
  label: string;
  isPrimary?: boolean;
}

export function ChatButton({ listing, partnerId, label, isPrimary }: ChatButtonProps): ReactNode {
  const { openChat, isPending } = useOpenDirectChat();
  return (
    <BarButton
      label={label}
      icon={isPrimary ? MessageCircle : undefined}
      tone={isPrimary ? 'primary' : 'tonal'}
      isBusy={isPending}
      onPress={() => openChat({ userId: partnerId, contextRef: { type: 'listing', id: listing.id } })}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  buttonShape: { paddingHorizontal: 12 },
});
