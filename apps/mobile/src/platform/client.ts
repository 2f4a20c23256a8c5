import { type Client, createClient } from '@approval/client';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { defaultServerUrl, newId } from './host';
import { storage, vault } from './storage';

export const client: Client = createClient({
  storage,
  vault,
  defaultServerUrl,
  newId: () => newId(),
  now: () => Date.now(),
  fetch: (url, request) => fetch(url, request),
  openSocket: (url) => new WebSocket(url),
});

// The live connection tells whether our server is reachable, so NetInfo need probe nobody.
NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });
NetInfo.addEventListener(({ isConnected }) =>
  client.workspace.getState()?.live.setNetwork(isConnected !== false),
);

let wasInBackground = false;
// iOS says `inactive` for a pulled-down panel, which is not leaving the app.
AppState.addEventListener('change', (state) => {
  if (state === 'inactive' || (state === 'background') === wasInBackground) return;
  wasInBackground = state === 'background';
  client.workspace.getState()?.setVisible(!wasInBackground);
});
