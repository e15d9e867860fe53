import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

// iOS cancels its monitor for good when the last listener leaves, as at a sign-out. This one stays.
addNetworkStateListener(() => {});

/** Whether there is any network. A woreda office's server may be reachable with no internet. */
export async function isOnline(): Promise<boolean> {
  return (await getNetworkStateAsync()).isConnected !== false;
}

/** Also fires on a change of network, which may be the one that works. Returns the way to stop. */
export function onConnectionRegained(listener: () => void): () => void {
  let last: string | undefined;
  const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    // Android repeats the event for each network that comes or goes, in use or not.
    const state = `${type} ${isConnected} ${isInternetReachable}`;
    if (isConnected && state !== last) listener();
    last = state;
  });
  return () => subscription.remove();
}

export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

export function onConnectionLost(listener: () => void): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) => {
    if (isConnected === false) listener();
  });
  return () => subscription.remove();
}
