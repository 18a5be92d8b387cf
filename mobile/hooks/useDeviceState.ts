import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useNetwork } from '@/store/network.store';

/** Follows the network and whether the app is in front. */
export function useDeviceState(): void {
  useEffect(() => {
    // Left on, NetInfo would probe a third party's address.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
      useNetwork.setState({ isOnline: isConnected !== false });
      onlineManager.setOnline(isConnected !== false);
    });
    const appState = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      stopNetwork();
      appState.remove();
    };
  }, []);
}
