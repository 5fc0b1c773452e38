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
  const [initialValues] = useState(createInitialValues);
  const [isDirty, setIsDirty] = useState(false);
  const { mutate: createPoll, data: pollId, isPending, error } = useCreatePoll();
  const requestPushPermission = useRequestPushPermission();
  useDiscardGuard(isDirty && pollId === undefined);
  useEffect(() => {
    // The guard must be off before the screen is replaced, so this runs after the render that sees `pollId`.
    if (pollId !== undefined) navigation.replace('PollDetail', { pollId });
  }, [navigation, pollId]);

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
        onSubmit={(fields, deadline) => createPoll({ fields, deadline }, { onSuccess: handleCreated })}
      />
    </Screen>
  );
}
