import { StyleSheet, View } from 'react-native';

import { type Accent, colors, radius, space, textOn, tint } from '@/constants/theme';

import { useAnnouncement } from './Announcer';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

const ICONS = { red: 'alert-triangle', orange: 'info', green: 'check-circle' } as const;

interface Props {
  text: string;
  accent?: Accent;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'busy'>;
  /** Makes the whole notice the button. */
  onPress?(): void;
}

export function Notice({ text, accent = 'red', action, onPress }: Props) {
  useAnnouncement(text);
  const color = textOn(accent);
  const look = { backgroundColor: tint(accent, 0.13), borderColor: tint(accent, 0.3) };
  const content = (
    <View style={[styles.notice, look]}>
      <View style={styles.icon}>
        <Icon name={ICONS[accent]} color={color} />
      </View>
      <Column fill gap={10}>
        <AppText size="small" weight="semibold" color={onPress ? color : 'text'}>
          {text}
        </AppText>
        {action && <Button small look="secondary" style={styles.action} {...action} />}
      </Column>
      {onPress && <Icon name="chevron-right" color={color} />}
    </View>
  );
  return onPress ? (
    <Touchable label={text} onPress={onPress} style={styles.ground}>
      {content}
    </Touchable>
  ) : (
    <View role="alert" aria-live="polite" style={styles.ground}>
      {content}
    </View>
  );
}

export function Notices({ notices }: { notices: Props[] }) {
  return notices.map((notice) => <Notice key={notice.text} {...notice} />);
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
});
