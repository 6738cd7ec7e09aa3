import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, Text } from 'react-native';

/**
 * Has VoiceOver or TalkBack speak a text when it appears or changes. iOS has no live regions, and
 * on Android `Text` ignores `aria-live`.
 */
export function useAnnouncement(message: string) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Announces a text that is not on screen. A browser can do that only through a live region. */
export function Announcer({ message }: { message: string }) {
  useAnnouncement(message);
  if (Platform.OS !== 'web') return null;
  return (
    <Text aria-live="polite" style={styles.unseen}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', color: 'transparent' },
});
