import { lazy } from 'react';

import { ClosablePage } from '@/components/ClosablePage';
import type { StackProps } from '@/constants/routes';
import { useLocale } from '@/locales/locale';

const LicenceList = lazy(() => import('@/components/settings/LicenceList'));

export default function LicencesScreen({ navigation }: StackProps<'Licences'>) {
  const { t } = useLocale();
  return (
    <ClosablePage icon="file-text" title={t('settings.licences')} onClose={navigation.goBack}>
      <LicenceList />
    </ClosablePage>
  );
}
