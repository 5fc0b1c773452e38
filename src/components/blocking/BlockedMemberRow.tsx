import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProfileLinkRow } from '@/components/profile/ProfileLinkRow';
import { Button } from '@/components/ui/Button';
import type { RowPosition } from '@/components/ui/CardRow';
import { useBlockAction } from './useBlockAction';

function UnblockButton(member: { id: string; displayName: string }): ReactNode {
  const { label, onPress } = useBlockAction(member);
  return (
    <View style={styles.action}>
      <Button isSmall tone="tonal" label={label} onPress={onPress} />
    </View>
  );
}

export function BlockedMemberRow({ userId, ...position }: RowPosition & { userId: string }): ReactNode {
  return (
    <ProfileLinkRow
      {...position}
      userId={userId}
      renderAction={(displayName) => <UnblockButton id={userId} displayName={displayName} />}
    />
  );
}

const styles = StyleSheet.create({ action: { paddingVertical: 8 } });
