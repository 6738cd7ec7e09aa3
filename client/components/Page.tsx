import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { colors, space } from '@/constants/theme';

import { Backdrop, type BackdropProps } from './Backdrop';
import { useRoom } from './useRoom';

const TAB_BAR_CLEARANCE = 104;

interface PageProps extends PropsWithChildren {
  backdrop?: BackdropProps;
  /** Stays in place above and below whatever scrolls. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** The frame of every screen: backdrop, safe areas, and room for the keyboard. */
export function Page({ backdrop, header, footer, children }: PageProps) {
  const { gutter, top, bottom } = useRoom();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: top }]}>
      <View style={styles.behind}>
        <Backdrop {...backdrop} />
      </View>
      {header && <View style={[styles.edge, { paddingHorizontal: gutter }]}>{header}</View>}
      {children}
      {footer && (
        <View style={[styles.edge, { paddingHorizontal: gutter, paddingBottom: bottom }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

/** What lies under the end of a page's content. */
type Foot = 'tabBar' | 'footer' | 'screenEdge';

/** The content style of a page's scroll view or list. */
export function usePageContent(foot: Foot) {
  const { gutter, bottom } = useRoom();
  const clearance = { tabBar: bottom + TAB_BAR_CLEARANCE, footer: 0, screenEdge: bottom };
  return [styles.content, { paddingHorizontal: gutter, paddingBottom: clearance[foot] + space.md }];
}

export function PageScroll({
  foot,
  children,
  ref,
}: PropsWithChildren<{ foot: Foot; ref?: Ref<ScrollView> }>) {
  return (
    <ScrollView
      ref={ref}
      tabIndex={foot === 'footer' ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={usePageContent(foot)}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  behind: { position: 'absolute', inset: 0, overflow: 'hidden' },
  edge: { gap: space.sm },
  content: { flexGrow: 1, gap: space.md, paddingTop: space.md },
});
