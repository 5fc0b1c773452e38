import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY_MS } from '@lichthof/domain/core/time';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { PollForm } from '@/components/polls/PollForm';
import { createEmptyOption, type PollFormValues } from '@/components/polls/pollFormSchema';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { useRequestPushPermission } from '@/queries/notifications/push';
import { useCreatePoll } from '@/queries/polls/polls';
import type { ScreenProps } from '@/screens/screenProps';
import { playHaptic } from '@/services/haptics';

function createInitialValues(): PollFormValues {
  return {
    question: '',
    options: [createEmptyOption(), createEmptyOption()],
    deadline: { durationMs: DAY_MS },
    multi: false,
    anonymous: true,
    visibility: 'institution',
  };
}

export function CreatePollScreen({ navigation }: ScreenProps<'CreatePoll'>): ReactNode {
  const { t } = useTranslation();
  // One id per form, so that a retry after a lost response creates no second poll.
  const [pollId] = useState(randomUUID);
  const [initialValues] = useState(createInitialValues);
  const [isDirty, setIsDirty] = useState(false);
  const { mutate: createPoll, isPending, isSuccess, error } = useCreatePoll();
  const requestPushPermission = useRequestPushPermission();
  useDiscardGuard(isDirty && !isSuccess);
  useEffect(() => {
    // The guard must be off before the screen is replaced, so this runs after the render that sees `isSuccess`.
    if (isSuccess) navigation.replace('PollDetail', { pollId });
  }, [isSuccess, navigation, pollId]);

  function handleCreated(): void {
    playHaptic('success');
    requestPushPermission();
  }

  return (
    <Screen background="surface">
      <TopBar isModal title={t('polls.form.newTitle')} />
      <OfflineBanner detail={t('polls.form.offlineDetail')} />
      <PollForm
        mode="create"
        initialValues={initialValues}
        isSubmitting={isPending}
        submitError={error}
        onDirtyChange={setIsDirty}
        onSubmit={(fields) => createPoll({ ...fields, id: pollId }, { onSuccess: handleCreated })}
      />
    </Screen>
  );
}
