import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, space, tint } from '@/constants/theme';

import { AppText } from './AppText';
import { type IconName, IconTile } from './Icon';
import { Row } from './Layout';

interface Props {
  title: string;
  icon?: IconName;
  /** A button in the icon's place. The title is then centred. */
  start?: ReactNode;
  end?: ReactNode;
}

export function TitleBar({ title, icon, start, end }: Props) {
  return (
    <Row gap={start ? space.sm : space.md} style={styles.bar}>
      {icon ? <IconTile name={icon} /> : start}
      <AppText
        role="heading"
        size={start ? 'body' : 'heading'}
        weight="heavy"
        maxScale={start ? 1 : 1.3}
        center={!icon}
        style={styles.title}
      >
        {title}
      </AppText>
      {end}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 64,
    paddingVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: 10,
    borderRadius: radius.lead,
    borderWidth: 1,
    borderColor: tint('text', 0.08),
    backgroundColor: colors.titleBar,
  },
  title: { flex: 1 },
});
