import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { ChipRow } from '@/components/ui/Chips';

interface FilterBarProps extends PropsWithChildren {
  search?: ReactElement;
}

/** The chips above a list: part of the header on a phone, and a card on a wide screen. */
export function FilterBar({ search, children }: FilterBarProps): ReactElement {
  return (
    <View className="border-b border-rule bg-surface px-4 md:mx-4 md:mt-4 md:rounded-2xl md:border-b-0">
      {search && <View className="pt-2">{search}</View>}
      <ChipRow>{children}</ChipRow>
    </View>
  );
}
