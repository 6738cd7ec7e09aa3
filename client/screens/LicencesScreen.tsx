import { ClosablePage } from '@/components/ClosablePage';
import { LicenceList } from '@/components/settings/LicenceList';
import type { StackProps } from '@/constants/routes';
import { useLocale } from '@/locales/locale';

export function LicencesScreen({ navigation }: StackProps<'Licences'>) {
  const { t } = useLocale();
  return (
    <ClosablePage icon="file-text" title={t('settings.licences')} onClose={navigation.goBack}>
      <LicenceList />
    </ClosablePage>
  );
}
