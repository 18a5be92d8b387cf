import { useWindowDimensions } from 'react-native';

const SIDEBAR_FROM = 900;

/** Whether there is room for a sidebar. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= SIDEBAR_FROM;
}
