import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';

import { AppText } from './AppText';
import { CardList } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { ListRow } from './ListRow';
import { Mark } from './Mark';
import { SlideIn } from './SlideIn';
import { useScreenLayout } from './useScreenLayout';

interface Props {
  title: string;
  subtitle?: string;
  points: { icon: IconName; title: string; detail: string }[];
}

/** The points in one card and smaller type, for a short screen. */
function CompactPoints({ points }: Pick<Props, 'points'>) {
  const { largeText } = useScreenLayout();
  return (
    <CardList>
      {points.map(({ icon, title, detail }) => (
        <Row key={icon} gap={space.md} style={styles.point}>
          {!largeText && <Icon name={icon} size={20} color="orange" />}
          <Column fill>
            <AppText size="small" weight="heavy">
              {title}
            </AppText>
            <AppText size="caption" color="secondary">
              {detail}
            </AppText>
          </Column>
        </Row>
      ))}
    </CardList>
  );
}

/** The logo, a headline and three features, for Welcome and the Paywall. */
export function FeatureIntro({ title, subtitle, points }: Props) {
  const { short } = useScreenLayout();
  return (
    <Column gap={space.md} style={[styles.intro, short && styles.centered]}>
      <Column center gap={space.sm} style={!short && styles.roomy}>
        <Mark size={short ? 48 : 88} />
        <AppText
          center
          role="heading"
          size={short ? 'title' : 'hero'}
          style={!short && styles.title}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText center size="small" color="secondary">
            {subtitle}
          </AppText>
        )}
      </Column>
      {short ? (
        <CompactPoints points={points} />
      ) : (
        points.map((point, index) => (
          <SlideIn key={point.icon} order={index}>
            <CardList>
              <ListRow strong {...point} />
            </CardList>
          </SlideIn>
        ))
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 1 },
  centered: { justifyContent: 'center' },
  roomy: { paddingTop: space.xl, paddingBottom: space.md, paddingHorizontal: space.lg },
  title: { marginTop: space.sm },
  point: { paddingVertical: space.sm, paddingHorizontal: space.md },
});
