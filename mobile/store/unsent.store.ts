import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Text that the owner has typed and not yet sent, by draft or conversation. It outlives the app being closed. */
export const useUnsent = create<Record<string, string | undefined>>()(
  persist(() => ({}), { name: 'unsent', storage: createJSONStorage(() => AsyncStorage) }),
);

export function keepUnsent(id: string, text: string | undefined): void {
  useUnsent.setState({ [id]: text });
}
