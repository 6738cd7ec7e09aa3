import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { colors, space, tint } from '@/constants/theme';
import { useLocale } from '@/locales/locale';

import { useAnnouncement } from '../Announcer';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { playHaptic } from '../haptics';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { Page, PageScroll } from '../Page';
import { useScreenLayout } from '../useScreenLayout';
import { useFeedbackMotion } from './useFeedbackMotion';

interface Props extends PropsWithChildren {
  title: string;
  subtitle: ReactNode;
  onDone(): void;
}

/** The page that follows a passed check. */
export function PassedView({ title, subtitle, onDone, children }: Props) {
  const { t } = useLocale();
  const { short, top } = useScreenLayout();
  const feedback = useFeedbackMotion();
  const arrive = useEffectEvent(() => {
    playHaptic('success');
    feedback.pop();
  });
  useEffect(() => arrive(), []);
  useAnnouncement(title);

  const size = short ? 76 : 104;
  const above = (short ? 0 : 40) + (children ? 0 : 120);
  return (
    <Page
      backdrop={{ accent: 'green', centerY: top + space.md + above + size / 2 }}
      footer={<Button look="confirm" label={t('common.done')} onPress={onDone} />}
    >
      <PageScroll foot="footer">
        <Column center gap={space.xs} style={{ paddingTop: above, paddingBottom: above / 2 }}>
          <Animated.View style={[styles.disc, { width: size, height: size }, feedback.style]}>
            <Icon name="check" size={size / 2} color="green" />
          </Animated.View>
          <AppText center role="heading" size="hero">
            {title}
          </AppText>
          <AppText center color="secondary">
            {subtitle}
          </AppText>
        </Column>
        {children}
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.lg,
    borderRadius: 52,
    borderWidth: 3,
    borderColor: colors.green,
    backgroundColor: tint('green', 0.14),
  },
});
