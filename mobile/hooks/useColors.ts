import { colorScheme } from 'nativewind';
import { useLayoutEffect } from 'react';
import { Platform, useColorScheme } from 'react-native';
import palette from '@/constants/palette.json';
import { useAppearance } from '@/store/appearance.store';

export type ColorName = keyof typeof palette.light;

export function useScheme(): 'light' | 'dark' {
  const { appearance } = useAppearance();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return appearance === 'system' ? system : appearance;
}

/** The palette's values, for what takes no class: icons, charts and native controls. */
export function useColors(): Record<ColorName, string> {
  return palette[useScheme()];
}

/** Applies the chosen appearance. On the web NativeWind does not follow the system by itself. */
export function useApplyScheme(): void {
  const { appearance } = useAppearance();
  const scheme = useScheme();
  const value = Platform.OS === 'web' ? scheme : appearance;
  useLayoutEffect(() => colorScheme.set(value), [value]);
}
