import { useTranslation } from 'react-i18next';
import { useExportAccountData } from '@/queries/accountData/accountData';

/** Returns an action that shares the member's data as one JSON file. */
export function useExportAction(): { label: string; isBusy: boolean; onPress: () => void } {
  const { t } = useTranslation();
  const { mutate: exportData, isPending } = useExportAccountData();
  return { label: t('accountData.export'), isBusy: isPending, onPress: () => exportData() };
}
