import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, Text } from 'react-native';

/** iOS has no live regions, so there a text that appears or changes is spoken by request. */
export function useAnnouncement(message: string) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Unseen text that a screen reader speaks whenever it changes. */
export function Announcer({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Text aria-live="polite" style={styles.unseen}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', color: 'transparent' },
});
