import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberPicker } from '@/components/chat/MemberPicker';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { ActionBar } from '@/components/layout/ActionBar';
import { KeyboardLayout } from '@/components/layout/KeyboardLayout';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { DocumentStatus } from '@/components/status/LoadStatus';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/Notice';
import { getErrorMessage } from '@/i18n/errorMessages';
import { useGroup, useUpdateGroup } from '@/queries/chat/groups';
import type { ScreenProps } from '@/screens/screenProps';

export function AddGroupMembersScreen({ route }: ScreenProps<'AddGroupMembers'>): ReactNode {
  const { conversationId } = route.params;
  const { t } = useTranslation();
  const group = useGroup(conversationId);
  const [addedMemberIds, setAddedMemberIds] = useState<string[]>([]);
  const { mutate: updateGroup, isPending, error } = useUpdateGroup({ hasInlineError: true });
  const leaveScreen = useDiscardGuard(Boolean(group) && addedMemberIds.length > 0);
  return (
    <Screen background="surface">
      <KeyboardLayout>
        <TopBar isModal title={t('chat.group.addMembers')} />
        <OfflineBanner />
        {group ? (
          <>
            <MemberPicker selectedIds={addedMemberIds} onChange={setAddedMemberIds} excludedIds={group.memberIds} />
            <ActionBar>
              <ErrorText message={error && getErrorMessage(error)} />
              <Button
                label={t('chat.group.add')}
                isBusy={isPending}
                isDisabled={addedMemberIds.length === 0}
                onPress={() => updateGroup({ conversationId, addedMemberIds }, { onSuccess: leaveScreen })}
              />
            </ActionBar>
          </>
        ) : (
          <DocumentStatus document={group} />
        )}
      </KeyboardLayout>
    </Screen>
  );
}
