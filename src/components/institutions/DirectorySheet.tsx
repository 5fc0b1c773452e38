import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { InstitutionSummary } from '@lichthof/domain/accounts/institutions';
import { containsAllWords } from '@lichthof/domain/core/folding';
import { TextField } from '@/components/forms/TextField';
import { PendingStatus } from '@/components/status/LoadStatus';
import { Skeleton, SkeletonBar } from '@/components/status/Skeleton';
import { TextButton } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ErrorText, Notice } from '@/components/ui/Notice';
import { RadioRow } from '@/components/ui/RadioRow';
import { Sheet } from '@/components/ui/Sheet';
import { useInstitutionDirectory } from '@/queries/accounts/institutions';
import { useAccount } from '@/queries/accounts/session';

const MAX_OPTION_COUNT = 20;
const SKELETON_ROW_COUNT = 6;

export interface Option {
  label: string;
  searchText: string;
  isSelected: boolean;
  onSelect: () => void;
}

interface DirectorySheetProps {
  title: string;
  /** Receives the institutions of the member's city first. */
  getOptions: (institutions: InstitutionSummary[]) => Option[];
  onClose: () => void;
}

function OptionsSkeleton(): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <SkeletonBar key={index} height={36} radius={14} />
      ))}
    </Skeleton>
  );
}

/** Offers the options that `getOptions` derives from the institution directory, filtered by a search field. */
export function DirectorySheet({ title, getOptions, onClose }: DirectorySheetProps): ReactNode {
  const { t } = useTranslation();
  const { city } = useAccount().institution;
  const [typedText, setTypedText] = useState('');
  const { data: institutions, isError, refetch } = useInstitutionDirectory();

  function renderOptions(): ReactNode {
    if (!institutions && !isError) return <PendingStatus skeleton={<OptionsSkeleton />} />;
    if (!institutions) {
      return (
        <>
          <ErrorText message={t('common.loadFailed.message')} />
          <TextButton label={t('common.tryAgain')} onPress={() => void refetch()} />
        </>
      );
    }
    const localFirst = [...institutions].sort((a, b) => Number(b.city === city) - Number(a.city === city));
    const options = getOptions(localFirst).filter((option) => containsAllWords(option.searchText, typedText));
    if (options.length === 0) return <Notice icon={Search} message={t('common.noMatches')} />;
    return (
      <>
        {options.slice(0, MAX_OPTION_COUNT).map(({ label, isSelected, onSelect }) => (
          <RadioRow
            key={label}
            label={label}
            isSelected={isSelected}
            onPress={() => {
              onSelect();
              onClose();
            }}
          />
        ))}
        {options.length > MAX_OPTION_COUNT && <Notice icon={Search} message={t('accounts.directory.searchForMore')} />}
      </>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <TextField label={t('common.search')} value={typedText} autoCorrect={false} onChangeText={setTypedText} />
      <Column style={styles.options}>{renderOptions()}</Column>
    </Sheet>
  );
}

// The minimum height keeps the sheet from resizing with every keystroke.
const styles = StyleSheet.create({ options: { minHeight: 480 } });
