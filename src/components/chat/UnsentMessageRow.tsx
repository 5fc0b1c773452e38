import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormFileImage } from '@/components/media/MediaImage';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { ErrorText } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { getRefusalMessage } from '@/i18n/errorMessages';
import { joinDetails } from '@/i18n/format';
import { useDiscardMessages } from '@/queries/chat/outbox';
import { retryOutboxMessage, type OutboxMessage } from '@/stores/outbox';
import { createCopyAction } from './copyAction';
import { getPhotoStyle, MessageBubble } from './MessageBubble';

export const UnsentMessageRow = memo(function UnsentMessageRow({ message }: { message: OutboxMessage }): ReactNode {
  const { text, photo, contextRef, deliveryState, refusal } = message;
  const { t } = useTranslation();
  const discardMessages = useDiscardMessages();
  const discardAction = { label: t('common.discard'), icon: Trash, onPress: () => discardMessages([message]) };
  return (
    <Column gap={4} style={styles.row}>
      <MessageBubble
        variant="unsent"
        senderName={t('chat.message.ownName')}
        text={text}
        photo={photo && <FormFileImage file={photo} style={getPhotoStyle(photo.aspectRatio)} />}
        contextRef={contextRef}
        actions={[{ ...discardAction, isDestructive: true }]}
      />
      {deliveryState === 'sending' ? (
        <Row gap={4} style={styles.status}>
          <Text variant="micro" color="textTertiary">
            {t('chat.message.sending')}
          </Text>
          <Icon icon={Clock} size={13} color="textTertiary" />
        </Row>
      ) : (
        <>
          <View style={styles.failure}>
            <ErrorText message={joinDetails(t('chat.message.failed'), refusal && getRefusalMessage(refusal))} />
          </View>
          <Row wraps gap={6} style={styles.actions}>
            {text ? <IconButton {...createCopyAction(text)} tone="surface" size={36} /> : null}
            <Chip label={discardAction.label} onPress={discardAction.onPress} />
            <Chip label={t('common.retry')} icon={RotateCw} tone="danger" onPress={() => retryOutboxMessage(message)} />
          </Row>
        </>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: 8, alignItems: 'flex-end' },
  status: { paddingHorizontal: 4 },
  failure: { maxWidth: '80%', paddingTop: 2, paddingBottom: 4 },
  actions: { justifyContent: 'flex-end' },
});
