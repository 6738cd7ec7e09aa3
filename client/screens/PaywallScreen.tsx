import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { FeatureIntro } from '@/components/FeatureIntro';
import { Notice } from '@/components/Notice';
import { Page, PageScroll } from '@/components/Page';
import { useScreenLayout } from '@/components/useScreenLayout';
import type { StackProps } from '@/constants/routes';
import { colors, radius, space } from '@/constants/theme';
import { usePrice, usePurchase, useTrial } from '@/hooks/usePurchase';
import { useLocale } from '@/locales/locale';

export function PaywallScreen({ navigation, route }: StackProps<'Paywall'>) {
  const { t } = useLocale();
  const { top } = useScreenLayout();
  const { unlocked, unsettled } = useTrial();
  const { busy, answer, buy, checkAgain, restore } = usePurchase();
  const price = usePrice();
  const { blocked } = route.params;

  const focused = useIsFocused();
  useEffect(() => {
    if (unlocked && focused) navigation.goBack();
  }, [unlocked, focused, navigation]);

  function buyLabel() {
    if (busy) return t('paywall.waiting');
    if (unsettled === 'unconfirmed') return t('paywall.checkAgain');
    if (answer === 'error') return t('common.retry');
    return price ? t('paywall.unlockFor', { price }) : t('settings.unlock');
  }

  const message = answer === 'unreachable' ? answer : (unsettled ?? answer);
  return (
    <Page
      footer={
        <>
          {message && (
            <Notice
              accent={message === 'error' ? 'red' : 'orange'}
              text={t(message === 'error' ? 'paywall.error' : `ownership.${message}`)}
            />
          )}
          <Button
            label={buyLabel()}
            busy={busy}
            onPress={unsettled === 'unconfirmed' ? checkAgain : buy}
          />
          <Button look="secondary" label={t('paywall.restore')} inert={busy} onPress={restore} />
        </>
      }
    >
      <PageScroll foot="footer">
        <FeatureIntro
          title={t('paywall.title')}
          subtitle={t(blocked ? `paywall.${blocked}` : 'settings.offer')}
          points={[
            { icon: 'unlock', title: t('paywall.onceTitle'), detail: t('paywall.onceBody') },
            { icon: 'bell', title: t('paywall.allTitle'), detail: t('paywall.allBody') },
            { icon: 'eye-off', title: t('paywall.privateTitle'), detail: t('paywall.privateBody') },
          ]}
        />
      </PageScroll>
      <Button
        iconOnly
        look="quiet"
        icon="x"
        label={t('common.close')}
        onPress={navigation.goBack}
        style={[styles.close, { top }]}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  close: {
    position: 'absolute',
    right: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
});
