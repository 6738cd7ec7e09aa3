import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { type Accent, space } from '@/constants/theme';

import { AppText } from './AppText';
import { type IconName, IconTile } from './Icon';
import { Column } from './Layout';
import { useScreenLayout } from './useScreenLayout';

interface Props extends PropsWithChildren {
  icon: IconName;
  accent?: Accent;
  title: string;
  body: string;
}

export function EmptyState({ icon, accent, title, body, children }: Props) {
  const { short } = useScreenLayout();
  return (
    <Column gap={space.xl} style={styles.empty}>
      <Column center gap={space.sm} style={styles.texts}>
        <IconTile name={icon} accent={accent} disc={short ? 64 : 96} />
        <AppText center role="heading" aria-level={2} size="title" style={styles.title}>
          {title}
        </AppText>
        <AppText center color="secondary">
          {body}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.lg },
  texts: { paddingHorizontal: space.lg },
  title: { marginTop: space.sm },
});
