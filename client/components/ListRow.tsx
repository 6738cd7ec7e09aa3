import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { spokenLabel } from '@/locales/phrases';

import { AppText } from './AppText';
import { Icon, type IconName, IconTile } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';
import { useScreenLayout } from './useScreenLayout';

interface Props {
  title: string;
  icon?: IconName;
  detail?: string;
  value?: string;
  /** What a screen reader calls a row that can be pressed, if not its title and value. */
  label?: string;
  strong?: boolean;
  busy?: boolean;
  onPress?(): void;
  /** Pressing it opens nothing, so it has no chevron. */
  inPlace?: boolean;
  /** A control at the end of the row. */
  children?: ReactNode;
}

export function ListRow(props: Props) {
  const { title, icon, detail, value, label, strong, busy, onPress, inPlace, children } = props;
  const { largeText } = useScreenLayout();
  const content = (
    <>
      {icon && !largeText && <IconTile name={icon} />}
      <Row spread wrap={largeText || value !== undefined} style={styles.body}>
        <View style={styles.texts}>
          <AppText weight={strong ? 'heavy' : 'semibold'}>{title}</AppText>
          {detail !== undefined && (
            <AppText size="small" color="secondary">
              {detail}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText size="small" color="secondary">
            {value}
          </AppText>
        )}
        {children}
      </Row>
    </>
  );
  return onPress ? (
    <Touchable
      label={label ?? spokenLabel(title, value)}
      onPress={onPress}
      disabled={busy}
      aria-busy={busy}
      style={styles.row}
    >
      {content}
      {!inPlace && <Icon name="chevron-right" />}
    </Touchable>
  ) : (
    <View style={[styles.row, !icon && styles.slim]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: 14 },
  slim: { paddingVertical: 6 },
  body: { flex: 1 },
  texts: { flexShrink: 1 },
});
