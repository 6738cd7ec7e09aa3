import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FeatureIntro } from '@/components/FeatureIntro';
import { Page, PageScroll } from '@/components/Page';
import { useScreenLayout } from '@/components/useScreenLayout';
import type { StackProps } from '@/constants/routes';
import { TRIAL_DAYS } from '@/domain/trial';
import { useBusy } from '@/hooks/useBusy';
import { usePermission } from '@/hooks/usePermission';
import { usePrice } from '@/hooks/usePurchase';
import { useLocale } from '@/locales/locale';

export function WelcomeScreen({ navigation }: StackProps<'Welcome'>) {
  const { t } = useLocale();
  const permission = usePermission();
  const price = usePrice();
  const { short } = useScreenLayout();
  const [asking, run] = useBusy();
  const allow = () => run(() => permission.ask().then(() => navigation.replace('Tabs')));
  return (
    <Page
      footer={
        <>
          <AppText center size={short ? 'caption' : 'small'} maxScale={1.3} color="secondary">
            {t('welcome.permission')}
          </AppText>
          <Button label={t('welcome.allow')} busy={asking} onPress={allow} />
          <AppText center size="caption" maxScale={1.3} color="secondary">
            {price
              ? t('welcome.trialWithPrice', { days: TRIAL_DAYS, price })
              : t('welcome.trial', { days: TRIAL_DAYS })}
          </AppText>
        </>
      }
    >
      <PageScroll foot="footer">
        <FeatureIntro
          title={t('welcome.title')}
          points={[
            { icon: 'bell', title: t('welcome.ringsTitle'), detail: t('welcome.ringsBody') },
            {
              icon: 'check-circle',
              title: t('welcome.confirmTitle'),
              detail: t('welcome.confirmBody'),
            },
            { icon: 'volume-2', title: t('welcome.backupTitle'), detail: t('welcome.backupBody') },
          ]}
        />
      </PageScroll>
    </Page>
  );
}
