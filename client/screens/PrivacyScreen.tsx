import { ClosablePage } from '@/components/ClosablePage';
import { PrivacyText } from '@/components/settings/PrivacyText';
import type { StackProps } from '@/constants/routes';
import { usePorts } from '@/hooks/usePorts';
import { useLocale } from '@/locales/locale';

export function PrivacyScreen({ navigation }: StackProps<'Privacy'>) {
  const { t } = useLocale();
  const { supportAddress, privacyUrl } = usePorts().device.about();
  return (
    <ClosablePage icon="eye-off" title={t('settings.privacy')} onClose={navigation.goBack}>
      <PrivacyText supportAddress={supportAddress} privacyUrl={privacyUrl} />
    </ClosablePage>
  );
}
