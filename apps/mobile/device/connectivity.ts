import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { subscribeToForeground } from '../hooks/useClock.ts';
import type { Connectivity } from '../providers/services/app-services.ts';
import { ConnectivityState } from '../providers/services/connectivity-state.ts';

export function createConnectivity(): Connectivity {
  const connectivity = new ConnectivityState();

  function applyState(state: NetworkState): void {
    connectivity.setOnline(state.isConnected !== false);
  }

  function refreshState(): void {
    void getNetworkStateAsync().then(applyState);
  }

  refreshState();
  addNetworkStateListener(applyState);
  // No event is delivered for a change that happens while the app is suspended.
  subscribeToForeground(refreshState);
  return connectivity;
}
