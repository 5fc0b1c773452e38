import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { PollForm } from '@/components/polls/PollForm';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { useUpdatePoll } from '@/queries/polls/polls';
import type { ScreenProps } from '@/screens/screenProps';

export function EditPollScreen({ route }: ScreenProps<'EditPoll'>): ReactNode {
  const { id, question, options, closesAtMs, multi, anonymous, visibility } = route.params.poll;
  const { t } = useTranslation();
  const [isDirty, setIsDirty] = useState(false);
  const { mutate: updatePoll, isPending, error } = useUpdatePoll(id);
  const leaveScreen = useDiscardGuard(isDirty);
  return (
    <Screen background="surface">
      <TopBar isModal title={t('polls.form.editTitle')} />
      <OfflineBanner detail={t('polls.form.offlineDetail')} />
      <PollForm
        mode="edit"
        initialValues={{ question, options, deadline: { atMs: closesAtMs }, multi, anonymous, visibility }}
        isSubmitting={isPending}
        submitError={error}
        onDirtyChange={setIsDirty}
        onSubmit={(fields) => updatePoll(fields, { onSuccess: leaveScreen })}
      />
    </Screen>
  );
}
