import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';

export function OpenSavedButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Heart}
      label={t('saved.title')}
      tone="tonal"
      size={32}
      onPress={() => navigation.navigate('Saved')}
    />
  );
}
