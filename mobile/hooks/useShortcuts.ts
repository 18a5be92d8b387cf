import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Single-key shortcuts on the web, while this screen is showing and no dialog or field has the keys. */
export function useShortcuts(actions: Record<string, () => unknown>): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'web' || !isFocused) return;
    function handleKey(event: KeyboardEvent): void {
      const isElsewhere =
        document.querySelector('[aria-modal="true"], input:focus, textarea:focus') !== null;
      if (!isElsewhere && !event.repeat && !event.metaKey && !event.ctrlKey && !event.altKey)
        actions[event.key]?.();
    }
    document.addEventListener('keydown', handleKey);
    return () => document.removeEventListener('keydown', handleKey);
  }, [actions, isFocused]);
}
