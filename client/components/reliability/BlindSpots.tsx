import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import type { Platform } from '@/domain/rings/readiness';
import { useLocale } from '@/locales/locale';
import { sentences } from '@/locales/phrases';

import { AppText } from '../AppText';
import { Button, type ButtonAction } from '../Button';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../Layout';
import { CapsHeading } from '../Section';
import { useScreenLayout } from '../useScreenLayout';

function Spot({ icon, text, action }: { icon: IconName; text: string; action?: ButtonAction }) {
  const { largeText } = useScreenLayout();
  return (
    <Row gap={space.md} style={styles.spot}>
      {!largeText && <Icon name={icon} />}
      <Column fill gap={space.sm}>
        <AppText size="small" color="secondary">
          {text}
        </AppText>
        {action && <Button small look="secondary" style={styles.action} {...action} />}
      </Column>
    </Row>
  );
}

interface Props {
  platform: Platform;
  /** How many rings would not follow a change of zone. */
  standIns: number;
  /** Opens the manufacturer's own settings, on phones that have them. */
  vendorSettings?: ButtonAction;
}

/** Risks that the app cannot detect. They do not affect the verdict. */
export function BlindSpots({ platform, standIns, vendorSettings }: Props) {
  const { t } = useLocale();
  return (
    <Card>
      <CapsHeading>{t('cannotSee.title')}</CapsHeading>
      {vendorSettings && (
        <Spot icon="smartphone" text={t('cannotSee.vendor')} action={vendorSettings} />
      )}
      {platform === 'ios' ? (
        <Spot icon="volume-2" text={t('cannotSee.volume')} />
      ) : (
        <Spot
          icon="x-octagon"
          text={sentences(t('cannotSee.forceStop'), !vendorSettings && t('cannotSee.swiping'))}
        />
      )}
      {standIns > 0 && <Spot icon="globe" text={t('cannotSee.standIns', { n: standIns })} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  spot: { alignItems: 'flex-start' },
  action: { alignSelf: 'flex-start', maxWidth: '100%' },
});
