import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';

import { AppText } from './AppText';
import { Column, Row } from './Layout';

/** A small heading in capitals. */
export function CapsHeading({
  children,
  ...rest
}: {
  children: string;
  maxScale?: number;
  center?: boolean;
}) {
  return (
    <AppText
      role="heading"
      aria-level={2}
      size="caption"
      weight="heavy"
      color="secondary"
      style={styles.heading}
      {...rest}
    >
      {children}
    </AppText>
  );
}

interface Props {
  title: string;
  aside?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, aside, children }: Props) {
  return (
    <Column gap={10} style={styles.section}>
      <Row spread wrap>
        <CapsHeading>{title}</CapsHeading>
        {aside}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { textTransform: 'uppercase', letterSpacing: 0.9 },
  section: { marginTop: space.sm },
});
