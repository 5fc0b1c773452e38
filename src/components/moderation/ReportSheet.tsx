import Ban from 'lucide-react-native/icons/ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isFormerMember } from '@lichthof/domain/accountData/formerMember';
import { getFirstName, type Profile } from '@lichthof/domain/accounts/users';
import { getTargetOwner, type ReportTarget } from '@lichthof/domain/moderation/targets';
import { StatusMessage } from '@/components/status/StatusMessage';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/queries/accounts/session';
import { useSetBlocked } from '@/queries/blocking/blocks';
import { useIsBlocked } from '@/stores/blocks';
import { hideModerationSheet } from '@/stores/moderationSheet';
import { showToast } from '@/stores/toast';
import { ReportForm } from './ReportForm';

function BlockOffer({ member }: { member: Profile }): ReactNode {
  const { t } = useTranslation();
  const { mutate: setBlocked, isPending, isIdle } = useSetBlocked();
  const wasBlockedBefore = useIsBlocked(member.id) && isIdle;

  function finishBlocking(): void {
    showToast(t('blocking.blocked', { name: member.displayName }));
    hideModerationSheet();
  }

  if (wasBlockedBefore) return null;
  return (
    <>
      <Text variant="bodySmall" color="textSecondary" isCentered>
        {t('moderation.report.blockOffer')}
      </Text>
      <Button
        tone="danger"
        icon={Ban}
        label={t('moderation.report.block', { name: getFirstName(member.displayName) })}
        isBusy={isPending}
        onPress={() => setBlocked({ memberId: member.id, isBlocked: true }, { onSuccess: finishBlocking })}
      />
    </>
  );
}

export function ReportSheet({ target }: { target: ReportTarget }): ReactNode {
  const { t } = useTranslation();
  const profile = getTargetOwner(target, useAccount().id);
  const owner = profile && !isFormerMember(profile.id) ? profile : null;
  const [isSent, setIsSent] = useState(false);
  return (
    <Sheet title={t(`moderation.report.titles.${target.type}`)} onClose={hideModerationSheet}>
      {isSent ? (
        <>
          <StatusMessage
            icon={ShieldCheck}
            title={t('moderation.report.sentTitle')}
            message={t('moderation.report.sentMessage')}
          />
          {owner && <BlockOffer member={owner} />}
          <Button label={t('common.done')} onPress={hideModerationSheet} />
        </>
      ) : (
        <ReportForm target={target} owner={owner} onSent={() => setIsSent(true)} />
      )}
    </Sheet>
  );
}
