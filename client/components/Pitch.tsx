import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';

import { AppText } from './AppText';
import { CardList } from './Card';
import type { IconName } from './Icon';
import { Column } from './Layout';
import { ListRow } from './ListRow';
import { Mark } from './Mark';
import { Rise } from './Rise';
import { useRoom } from './useRoom';

interface Props {
  title: string;
  subtitle?: string;
  points: { icon: IconName; title: string; detail: string }[];
}

/** The mark, a headline and three points: how the app introduces itself. */
export function Pitch({ title, subtitle, points }: Props) {
  const { short } = useRoom();
  return (
    <Column gap={space.md} style={styles.pitch}>
      <Column center gap={space.sm} style={short ? null : styles.roomy}>
        <Mark size={short ? 64 : 88} />
        <AppText center role="heading" size={short ? 'title' : 'hero'} style={styles.title}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText center size="small" color="secondary">
            {subtitle}
          </AppText>
        )}
      </Column>
      {points.map((point, index) => (
        <Rise key={point.icon} order={index}>
          <CardList>
            <ListRow strong {...point} />
          </CardList>
        </Rise>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1 },
  roomy: { paddingTop: space.xl, paddingBottom: space.md, paddingHorizontal: space.lg },
  title: { marginTop: space.sm },
});
