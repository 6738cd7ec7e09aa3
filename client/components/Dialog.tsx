import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { type Accent, colors, radius, space, tint } from '@/constants/theme';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { type IconName, IconTile } from './Icon';
import { Column } from './Layout';
import { Overlay } from './Overlay';
import { useScreenLayout } from './useScreenLayout';

const FIRST_LOOKS = { orange: 'primary', green: 'confirm', red: 'danger' } as const;

interface Props extends PropsWithChildren {
  icon: IconName;
  accent?: Accent;
  title: string;
  body: string;
  confirm?: ButtonAction;
  /** A second action, between the first and closing. */
  alternative?: ButtonAction;
  closeLabel: string;
  onClose(): void;
  /** Makes closing the first, filled button. */
  preferClose?: boolean;
  /** Keeps its buttons away from one at the foot of the screen. */
  atTop?: boolean;
}

export function Dialog(props: Props) {
  const { icon, accent = 'orange', title, body, confirm, alternative, onClose, atTop } = props;
  const { top, bottom, short } = useScreenLayout();
  const close = { label: props.closeLabel, onPress: onClose };
  const actions = props.preferClose ? [close, confirm, alternative] : [confirm, alternative, close];

  return (
    <Overlay label={title} onClose={onClose}>
      <ScrollView
        style={styles.scrim}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.frame,
          atTop && styles.atTop,
          { paddingTop: top, paddingBottom: bottom },
        ]}
      >
        <View style={styles.dialog}>
          <Column center gap={space.sm} style={styles.texts}>
            {!short && <IconTile name={icon} accent={accent} disc={64} />}
            <AppText center role="heading" size="title">
              {title}
            </AppText>
            <AppText center color="secondary">
              {body}
            </AppText>
            {props.children}
          </Column>
          {actions.map(
            (action, index) =>
              action && (
                <Button
                  key={index}
                  look={index === 0 ? FIRST_LOOKS[accent] : 'secondary'}
                  {...action}
                />
              ),
          )}
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: tint('black', 0.7) },
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
  },
  atTop: { justifyContent: 'flex-start' },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: space.md,
    padding: space.xl,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  texts: { marginBottom: space.sm },
});
