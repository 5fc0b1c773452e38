import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveLocale } from '@lichthof/domain/core/locale';
import { getLegalDocument } from '@lichthof/domain/legal/legalDocuments';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { TopBar } from '@/components/layout/TopBar';
import { Card, SectionHeader } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { LinkedText } from '@/components/ui/LinkedText';
import type { ScreenProps } from '@/screens/screenProps';
import { useServices } from '@/services/services';

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactNode {
  const { i18n } = useTranslation();
  const { operator } = useServices();
  const { title, sections } = getLegalDocument(route.params.documentId, resolveLocale(i18n.language), operator);
  return (
    <Screen>
      <TopBar title={title} />
      <ScreenScrollView>
        <Card style={{ gap: 20 }}>
          {sections.map(({ heading, text }) => (
            <Column key={heading} gap={4}>
              <SectionHeader title={heading} />
              <LinkedText text={text} color="textSecondary" selectable />
            </Column>
          ))}
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
