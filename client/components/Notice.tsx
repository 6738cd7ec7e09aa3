import { StyleSheet, View } from 'react-native';

import { type Accent, colors, radius, space, textOn, tint } from '@/constants/theme';
import { useLocale } from '@/locales/locale';
import { spokenLabel } from '@/locales/phrases';

import { useAnnouncement } from './Announcer';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';
import { useScreenLayout } from './useScreenLayout';

const ICONS = {
  red: 'alert-triangle',
  orange: 'info',
  green: 'check-circle',
  neutral: 'bell',
} as const;

interface Props {
  title?: string;
  text: string;
  accent?: Accent | 'neutral';
  action?: ButtonAction;
  /** Makes the whole notice the button. */
  onPress?(): void;
  onDismiss?(): void;
}

const lookOf = (accent: Accent | 'neutral') =>
  accent === 'neutral'
    ? { backgroundColor: colors.card, borderColor: colors.edge }
    : { backgroundColor: tint(accent, 0.13), borderColor: tint(accent, 0.3) };

export function Notice({ title, text, accent = 'red', action, onPress, onDismiss }: Props) {
  const { t } = useLocale();
  const { largeText } = useScreenLayout();
  useAnnouncement(spokenLabel(title, text));
  const color = accent === 'neutral' ? 'secondary' : textOn(accent);
  const content = (
    <View style={[styles.notice, lookOf(accent)]}>
      {!largeText && (
        <View style={styles.icon}>
          <Icon name={ICONS[accent]} color={color} />
        </View>
      )}
      <Column fill gap={10}>
        <Column gap={2}>
          {title !== undefined && (
            <AppText size="small" weight="heavy">
              {title}
            </AppText>
          )}
          <AppText
            size="small"
            weight={title ? 'regular' : 'semibold'}
            color={onPress ? color : 'text'}
          >
            {text}
          </AppText>
        </Column>
        {action && <Button small look="secondary" style={styles.action} {...action} />}
      </Column>
      {onPress && <Icon name="chevron-right" color={color} />}
      {onDismiss && (
        <Button
          iconOnly
          look="quiet"
          icon="x"
          label={t('common.dismiss')}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
  return onPress ? (
    <Touchable label={text} onPress={onPress} style={styles.ground}>
      {content}
    </Touchable>
  ) : (
    <View role="alert" style={styles.ground}>
      {content}
    </View>
  );
}

export function Notices({ notices }: { notices: Props[] }) {
  return notices.map((notice) => <Notice key={notice.title ?? notice.text} {...notice} />);
}

const styles = StyleSheet.create({
  ground: { backgroundColor: colors.page, borderRadius: radius.control },
  notice: {
    flexDirection: 'row',
    gap: space.md,
    padding: 14,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  icon: { paddingTop: 1 },
  action: { alignSelf: 'flex-start', maxWidth: '100%' },
  dismiss: { alignSelf: 'flex-start', margin: -space.md },
});
