import CloudOff from 'lucide-react-native/icons/cloud-off';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { InstitutionSummary } from '@lichthof/domain/accounts/institutions';
import { containsAllWords } from '@lichthof/domain/core/folding';
import { TextField } from '@/components/forms/TextField';
import { PendingStatus } from '@/components/status/LoadStatus';
import { Skeleton, SkeletonBar } from '@/components/status/Skeleton';
import { StatusMessage } from '@/components/status/StatusMessage';
import { Notice } from '@/components/ui/Notice';
import { RadioRow } from '@/components/ui/RadioRow';
import { Sheet } from '@/components/ui/Sheet';
import { useInstitutionDirectory } from '@/queries/accounts/institutions';
import { useAccount } from '@/queries/accounts/session';

const MAX_OPTION_COUNT = 20;
const OPTIONS_HEIGHT_RATIO = 0.8;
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
  const { height: windowHeight } = useWindowDimensions();
  const [typedText, setTypedText] = useState('');
  const { data: institutions, isError, refetch } = useInstitutionDirectory();

  function renderOptions(): ReactNode {
    if (!institutions && !isError) return <PendingStatus skeleton={<OptionsSkeleton />} />;
    if (!institutions) {
      const action = { label: t('common.tryAgain'), onPress: () => void refetch() };
      return (
        <StatusMessage
          icon={CloudOff}
          title={t('common.loadFailed.title')}
          message={t('common.loadFailed.message')}
          action={action}
        />
      );
    }
    const localFirst = [...institutions].sort((a, b) => Number(b.city === city) - Number(a.city === city));
    const options = getOptions(localFirst)
      .filter((option) => containsAllWords(option.searchText, typedText))
      .sort((a, b) => Number(b.isSelected) - Number(a.isSelected));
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
      <TextField
        label={t('common.search')}
        value={typedText}
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={setTypedText}
      />
      {/* The minimum height keeps the sheet from resizing with every keystroke. */}
      <View style={{ minHeight: windowHeight * OPTIONS_HEIGHT_RATIO }}>{renderOptions()}</View>
    </Sheet>
  );
}
