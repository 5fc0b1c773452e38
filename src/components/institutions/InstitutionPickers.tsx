import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { InstitutionSummary } from '@lichthof/domain/accounts/institutions';
import { containsAllWords } from '@lichthof/domain/core/folding';
import { TextField } from '@/components/forms/TextField';
import { Skeleton, SkeletonBar } from '@/components/status/Skeleton';
import { TextButton } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ErrorText } from '@/components/ui/Notice';
import { RadioRow } from '@/components/ui/RadioRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useInstitutionDirectory } from '@/queries/accounts/institutions';
import { useAccount } from '@/queries/accounts/session';

const MAX_OPTION_COUNT = 20;

interface Option {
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

function DirectorySheet({ title, getOptions, onClose }: DirectorySheetProps): ReactNode {
  const { t } = useTranslation();
  const { city } = useAccount().institution;
  const [typedText, setTypedText] = useState('');
  const { data: institutions, isFetching, refetch } = useInstitutionDirectory();

  function renderOptions(): ReactNode {
    if (!institutions && isFetching)
      return (
        <Skeleton>
          <SkeletonBar height={48} radius={14} />
        </Skeleton>
      );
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
    if (options.length === 0) return <Text color="textSecondary">{t('common.noMatches')}</Text>;
    return options.slice(0, MAX_OPTION_COUNT).map(({ label, isSelected, onSelect }) => (
      <RadioRow
        key={label}
        label={label}
        isSelected={isSelected}
        onPress={() => {
          onSelect();
          onClose();
        }}
      />
    ));
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <TextField label={t('common.search')} value={typedText} autoCorrect={false} onChangeText={setTypedText} />
      <Column style={styles.options}>{renderOptions()}</Column>
    </Sheet>
  );
}

interface PickerProps<Value> {
  /** The id of the selected institution, or the name of the selected city. */
  selected: string | null | undefined;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function InstitutionPickerSheet({ selected, onSelect, onClose }: PickerProps<InstitutionSummary>): ReactNode {
  const { t } = useTranslation();
  const getOptions = (institutions: InstitutionSummary[]): Option[] =>
    institutions.map((institution) => ({
      label: institution.name,
      searchText: `${institution.name} ${institution.shortName} ${institution.city}`,
      isSelected: institution.id === selected,
      onSelect: () => onSelect(institution),
    }));
  return <DirectorySheet title={t('common.institution')} getOptions={getOptions} onClose={onClose} />;
}

/** Offers the cities that have an institution. */
export function CityPickerSheet({ selected, onSelect, onClose }: PickerProps<string>): ReactNode {
  const { t } = useTranslation();
  const getOptions = (institutions: InstitutionSummary[]): Option[] =>
    [...new Set(institutions.map(({ city }) => city))].map((city) => ({
      label: city,
      searchText: city,
      isSelected: city === selected,
      onSelect: () => onSelect(city),
    }));
  return <DirectorySheet title={t('common.city')} getOptions={getOptions} onClose={onClose} />;
}

// The minimum height keeps the sheet from resizing with every keystroke.
const styles = StyleSheet.create({ options: { minHeight: 480 } });
