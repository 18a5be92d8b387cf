import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StateStorage } from 'zustand/middleware';

/** A browser has no keychain. The server's content security policy keeps foreign scripts away from this. */
export const secureStorage: StateStorage = AsyncStorage;
