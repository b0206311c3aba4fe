import NetInfo from '@react-native-community/netinfo';

/** The device's own word on being online. No host is ever pinged. */
export function createConnectivity() {
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const online = (state) => state.isConnected !== false;
  return {
    isOnline: async () => online(await NetInfo.refresh()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(online(state))),
  };
}
