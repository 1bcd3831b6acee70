import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { AppState, Linking, View } from 'react-native';
import { App } from '../../../App';
import { PhoneField, StarRating } from '../../../src/device/inputs';
import { userSchema } from '../../../src/domain/account/user';

configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  AppState.currentState = 'active';
  return AsyncStorage.clear();
});

/** An `Api` over fixed documents, by collection path. An operation without a handler never answers. */
export function createFakeApi({
  settings = {},
  documents = {},
  operations = {},
  identity = {},
  isSignedIn = true,
} = {}) {
  const user = userSchema.parse({
    id: 'quan',
    authId: 'quan',
    displayName: 'Quân',
    username: 'quan',
    birthDate: '1996-04-12',
    settings,
    termsAcceptedAt: 0,
    createdAt: 0,
  });
  const collections = { users: [user], ...documents };
  return {
    watchIdentity: jest.fn(listener =>
      listener(isSignedIn ? { userId: user.id, email: null, phone: null, ...identity } : null),
    ),
    watchIdToken: jest.fn(listener => {
      listener();
      return noop;
    }),
    hasModeratorRole: async () => false,
    requestPhoneCode: jest.fn().mockResolvedValue(),
    updateDocument: jest.fn().mockResolvedValue(),
    reconnectDatabase: jest.fn().mockResolvedValue(),
    callOperation: jest.fn(async (name, input) =>
      name in operations ? operations[name](input) : new Promise(noop),
    ),
    watchItems(source, observer) {
      const items = (collections[source.collectionPath] ?? []).map(data => source.parseItem(data));
      observer.onItems(items, items);
      return noop;
    },
  };
}

/** Renders the whole app as if it had been launched by a link to `path`. */
export function mountApp(path, api, deviceOverrides = {}, optionalServices = {}) {
  Linking.getInitialURL.mockResolvedValue(`haiho:/${path}`);
  const device = {
    PhoneField,
    StarRating,
    Gradient: View,
    CachedImage: View,
    VideoPlayer: View,
    WebPage: View,
    CodeScanner: View,
    getAppVersion: () => '1.0.0',
    getDeviceId: async () => 'device',
    requestCameraPermission: async () => {},
    requestNotificationPermission: async () => true,
    setScheduledNotifications: async () => {},
    onNotificationPress: () => noop,
    ...deviceOverrides,
  };
  render(
    <App
      api={api}
      device={device}
      {...optionalServices}
      siteUrl="https://haiho.example"
      supportEmail="hotro@haiho.example"
    />,
  );
}

/** Like `mountApp`, and resolves once the first screen is shown. */
export async function renderApp(path, api, deviceOverrides, optionalServices) {
  mountApp(path, api, deviceOverrides, optionalServices);
  await screen.findAllByRole('heading');
}

export async function pressElement(role, name) {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

export function setAppState(state) {
  AppState.currentState = state;
  return act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)),
  );
}
