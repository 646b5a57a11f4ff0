import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';

import type { ConnectionType, Network, NetworkState } from '@/types/network.types';

function getConnectionType({ type, details }: NetInfoState): ConnectionType {
  switch (type) {
    case NetInfoStateType.none:
      return 'none';
    case NetInfoStateType.wifi:
      return 'wifi';
    case NetInfoStateType.cellular:
      return 'cellular';
    default:
      return details?.isConnectionExpensive === false ? 'wifi' : 'cellular';
  }
}

function toNetworkState(state: NetInfoState): NetworkState {
  return { connection: getConnectionType(state), isValidated: state.isInternetReachable !== false };
}

export function createNetwork(): Network {
  return {
    // `fetch` returns a cached state, which is stale after the app was in the background.
    getState: async () => toNetworkState(await NetInfo.refresh()),
    addListener: (listener) => NetInfo.addEventListener((state) => listener(toNetworkState(state))),
  };
}
