import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShareTarget } from '@lichthof/domain/sharing/shareLinks';
import { IconButton } from '@/components/ui/IconButton';
import { useShareLink } from '@/queries/sharing/sharing';
import { showActionMenu } from '@/stores/overlays';

interface ShareButtonProps {
  type: ShareTarget['type'];
  item: { id: string; hidden: boolean };
}

/** Shares the link of `item`; a poll also offers its QR code. It renders nothing for an item that others cannot open. */
export function ShareButton({ type, item }: ShareButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareLink = useShareLink({ type, id: item.id });

  function openPollMenu(): void {
    showActionMenu({
      title: t('sharing.share'),
      actions: [
        { label: t('sharing.shareLink'), icon: Link, onPress: shareLink },
        {
          label: t('sharing.qrCode.show'),
          icon: QrCode,
          onPress: () => navigation.navigate('PollQrCode', { pollId: item.id }),
        },
      ],
    });
  }

  if (item.hidden) return null;
  return <IconButton icon={Share} label={t('sharing.share')} onPress={type === 'poll' ? openPollMenu : shareLink} />;
}
