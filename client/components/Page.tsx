import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { colors, space } from '@/constants/theme';

import { Backdrop, type BackdropProps } from './Backdrop';
import { useScreenLayout } from './useScreenLayout';

export const TAB_BAR_CLEARANCE = 88;
/** How far content slides under a title bar before it is cut off, which hides the cut. */
const TITLE_BAR_OVERLAP = 24;

interface PageProps extends PropsWithChildren {
  backdrop?: BackdropProps;
  /** Stays in place above and below whatever scrolls. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** The frame of every screen: backdrop, safe areas, and room for the keyboard. */
export function Page({ backdrop, header, footer, children }: PageProps) {
  const { gutter, top, bottom } = useScreenLayout();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: top }]}>
      <View style={styles.behind}>
        <Backdrop {...backdrop} />
      </View>
      {header && (
        <View style={[styles.edge, !footer && styles.overContent, { marginHorizontal: gutter }]}>
          {!footer && <View style={styles.fadeUnderBar} />}
          {header}
        </View>
      )}
      {children}
      {footer && (
        <View style={[styles.edge, { paddingHorizontal: gutter, paddingBottom: bottom }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

/** What is at the bottom of a page, which the content must stay clear of. */
type Foot = 'tabBar' | 'footer' | 'screenEdge';

/** The content style of a page's scroll view or list. */
export function usePageContent(foot: Foot) {
  const { gutter, bottom } = useScreenLayout();
  const clearance = { tabBar: bottom + TAB_BAR_CLEARANCE, footer: 0, screenEdge: bottom };
  return [
    styles.content,
    foot !== 'footer' && styles.underBar,
    { paddingHorizontal: gutter, paddingBottom: clearance[foot] + space.md },
  ];
}

export function PageScroll({ foot, children }: PropsWithChildren<{ foot: Foot }>) {
  return (
    <>
      <ScrollView
        tabIndex={foot === 'footer' ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={usePageContent(foot)}
      >
        {children}
      </ScrollView>
      {foot === 'footer' && <View style={styles.fade} />}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  behind: { position: 'absolute', inset: 0, overflow: 'hidden' },
  edge: { gap: space.sm },
  fade: { height: 1, boxShadow: `0 0 12px 12px ${colors.page}` },
  fadeUnderBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: TITLE_BAR_OVERLAP,
    backgroundColor: colors.page,
    boxShadow: `0 4px 14px 5px ${colors.page}`,
  },
  overContent: { zIndex: 1, marginBottom: -TITLE_BAR_OVERLAP },
  underBar: { paddingTop: TITLE_BAR_OVERLAP + space.md },
  content: { flexGrow: 1, gap: space.md, paddingTop: space.md },
});
