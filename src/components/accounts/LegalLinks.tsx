import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LEGAL_DOCUMENT_IDS } from '@lichthof/domain/legal/types';
import { TextButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';

export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row wraps gap={0} style={styles.links}>
      {LEGAL_DOCUMENT_IDS.map((documentId) => (
        <TextButton
          key={documentId}
          isSmall
          style={styles.link}
          label={t(`settings.legal.${documentId}`)}
          onPress={() => navigation.navigate('Legal', { documentId })}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' }, link: { paddingHorizontal: 8 } });
