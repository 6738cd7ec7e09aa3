import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CardList } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Page, PageScroll } from '@/components/Page';
import { Section } from '@/components/Section';
import { TrialCard } from '@/components/settings/TrialCard';
import { Switch } from '@/components/Switch';
import { TitleBar } from '@/components/TitleBar';
import type { TabProps } from '@/constants/routes';
import { space } from '@/constants/theme';
import { appliesIn, cityForZone } from '@/domain/sun/sunrise';
import { dateAt } from '@/domain/time';
import { useLogText } from '@/hooks/useLog';
import { useZone } from '@/hooks/useMoment';
import { useOnFocus } from '@/hooks/useOnFocus';
import { usePorts } from '@/hooks/usePorts';
import { usePrice, usePurchase, useTrial } from '@/hooks/usePurchase';
import { useLocationOnce } from '@/hooks/useSunrise';
import { useLocale } from '@/locales/locale';

const SYSTEM_NAMES = { ios: 'iOS', android: 'Android' };

function SunriseSection() {
  const { t, monthDay } = useLocale();
  const zone = useZone();
  const { location, locating, failure, take, erase } = useLocationOnce();

  function source() {
    if (locating) return t('sunrise.locating');
    if (location && !appliesIn(location, zone)) return t('sunrise.elsewhere');
    if (location) return t('sunrise.located', { day: monthDay(dateAt(location.takenAt, zone)) });
    const city = cityForZone(zone);
    return city ? t('sunrise.estimated', { city }) : t('sunrise.noCity');
  }

  return (
    <Section title={t('sunrise.name')}>
      <CardList>
        <ListRow icon="map-pin" title={t('sunrise.useLocation')} detail={source()}>
          <Switch
            label={t('sunrise.useLocation')}
            on={location !== null || locating}
            busy={locating}
            onChange={(on) => (on ? take() : erase())}
          />
        </ListRow>
      </CardList>
      {failure && <Notice accent="orange" text={t(`sunrise.${failure}`)} />}
    </Section>
  );
}

export function SettingsScreen({ navigation }: TabProps<'Settings'>) {
  const { t } = useLocale();
  const { unlocked, unsettled, daysLeft, checkLockedOut } = useTrial();
  const { busy, answer, restore, forgetAnswer } = usePurchase();
  const price = usePrice();
  const readLogText = useLogText();
  const { device, sharing } = usePorts();
  const { platform, systemVersion, appVersion, supportAddress } = device.about();
  const version = `${t('common.appName')} ${appVersion}`;
  const [noMail, setNoMail] = useState(false);
  useOnFocus(checkLockedOut);

  async function contactSupport() {
    const system = `${SYSTEM_NAMES[platform]} ${systemVersion}`;
    const body = `\n\n${version}\n${system}\n\n${await readLogText()}`.trimEnd();
    const mail = { to: supportAddress, subject: t('settings.supportSubject'), body };
    setNoMail(!(await sharing.composeMail(mail).catch(() => false)));
  }

  return (
    <Page header={<TitleBar icon="settings" title={t('tabs.settings')} />}>
      <PageScroll foot="tabBar">
        <TrialCard
          unlocked={unlocked}
          unsettled={unsettled}
          price={price}
          daysLeft={daysLeft}
          restoring={busy}
          onRestore={restore}
          onUnlock={() => navigation.navigate('Paywall', { blocked: null })}
        />
        <SunriseSection />
        <CardList>
          <ListRow
            icon="globe"
            title={t('settings.language')}
            value={t('settings.followsSystem')}
          />
          <ListRow icon="mail" title={t('settings.support')} onPress={contactSupport} />
        </CardList>

        <Row wrap gap={0} style={styles.links}>
          <Button
            small
            look="quietLink"
            label={t('settings.privacy')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <Button
            small
            look="quietLink"
            label={t('settings.licences')}
            onPress={() => navigation.navigate('Licences')}
          />
          <AppText size="small" maxScale={1.25} color="secondary" style={styles.version}>
            {version}
          </AppText>
        </Row>
      </PageScroll>

      {answer && answer !== 'error' && (
        <Dialog
          icon={answer === 'owned' ? 'check' : 'shopping-bag'}
          accent={answer === 'owned' ? 'green' : 'orange'}
          title={t('paywall.restore')}
          body={t(`ownership.${answer}`)}
          closeLabel={t('common.ok')}
          onClose={forgetAnswer}
        />
      )}
      {noMail && (
        <Dialog
          icon="mail"
          title={t('settings.noMailTitle')}
          body={t('settings.noMailBody')}
          closeLabel={t('common.ok')}
          onClose={() => setNoMail(false)}
        >
          <AppText center selectable weight="heavy" maxScale={1} color="orange">
            {supportAddress}
          </AppText>
        </Dialog>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', marginTop: -space.sm },
  version: { paddingHorizontal: space.lg },
});
