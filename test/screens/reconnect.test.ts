import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { createFakeApi, renderApp } from './support/renderApp';

function setConnected(isConnected) {
  return act(async () =>
    NetInfo.addEventListener.mock.calls.forEach(([listener]) => listener({ isConnected })),
  );
}

test('the database reconnects once when the network returns', async () => {
  const api = createFakeApi();
  await renderApp('/', api);

  await setConnected(true);
  await setConnected(false);
  await setConnected(true);

  expect(api.reconnectDatabase).toHaveBeenCalledTimes(1);
});
