import Copy from 'lucide-react-native/icons/copy';
import Globe from 'lucide-react-native/icons/globe';
import ImageDown from 'lucide-react-native/icons/image-down';
import Landmark from 'lucide-react-native/icons/landmark';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Svg } from 'react-native-svg';
import type { Poll } from '@lichthof/domain/polls/polls';
import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { TopBar } from '@/components/layout/TopBar';
import { copyText } from '@/components/sharing/copyText';
import { QrCode } from '@/components/sharing/QrCode';
import { DocumentStatus } from '@/components/status/LoadStatus';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Logo } from '@/components/ui/Logo';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { usePoll } from '@/queries/polls/polls';
import { useShareImage, useShareUrl } from '@/queries/sharing/sharing';
import type { ScreenProps } from '@/screens/screenProps';
import { TITLE_MAX_FONT_SCALE } from '@/theme/typography';

function AudienceNotice({ poll }: { poll: Poll }): ReactNode {
  const { t } = useTranslation();
  if (poll.audience === 'all') return <Notice tone="surface" icon={Globe} message={t('sharing.qrCode.audienceAll')} />;
  return <Notice tone="surface" icon={Landmark} message={t('sharing.qrCode.audienceInstitution')} />;
}

function PollQrCode({ poll }: { poll: Poll }): ReactNode {
  const { t } = useTranslation();
  const svgRef = useRef<Svg>(null);
  const url = useShareUrl({ type: 'poll', id: poll.id });
  const { mutate: shareImage, isPending } = useShareImage(t('sharing.qrCode.fileName'));

  return (
    <>
      <ScreenScrollView>
        <Card style={styles.card}>
          <Text
            variant="title2"
            role="heading"
            maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
            isCentered
            numberOfLines={3}
          >
            {poll.question}
          </Text>
          <QrCode ref={svgRef} text={url} label={t('sharing.qrCode.label')} />
          <Row>
            <Logo size={18} color="primary" />
            <Text variant="label" color="textSecondary">
              {t(poll.state === 'closed' ? 'sharing.qrCode.scanForResult' : 'sharing.qrCode.scanToVote')}
            </Text>
          </Row>
        </Card>
        <AudienceNotice poll={poll} />
        <Button
          tone="surface"
          icon={Copy}
          label={t('sharing.copyLink')}
          onPress={() => void copyText(url, t('sharing.linkCopied'))}
        />
      </ScreenScrollView>
      <ActionBar>
        <Button
          icon={ImageDown}
          label={t('sharing.qrCode.shareImage')}
          isBusy={isPending}
          onPress={() => svgRef.current?.toDataURL((base64) => shareImage(base64))}
        />
      </ActionBar>
    </>
  );
}

export function PollQrCodeScreen({ route }: ScreenProps<'PollQrCode'>): ReactNode {
  const { t } = useTranslation();
  const poll = usePoll(route.params.pollId);
  return (
    <Screen>
      <TopBar isModal title={t('sharing.qrCode.title')} />
      {poll ? <PollQrCode poll={poll} /> : <DocumentStatus document={poll} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 20, alignItems: 'center' } });
