import { create } from 'zustand';

/** Whether the device has a network, and whether the live stream has dropped. */
export const useNetwork = create(() => ({ isOnline: true, isStreamDown: false }));
