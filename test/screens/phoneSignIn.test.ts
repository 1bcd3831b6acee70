import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeApi, pressElement, renderApp } from './support/renderApp';

let api;

beforeEach(async () => {
  api = createFakeApi({ isSignedIn: false });
  await renderApp('/', api);
  await pressElement('button', 'Dùng số điện thoại');
  await screen.findByText('+84');
});

async function submitNumber(typed) {
  fireEvent.changeText(screen.getByLabelText('Số điện thoại'), typed);
  await pressElement('button', 'Gửi mã');
}

test.each(['912345678', '0912 345 678', '+84 912 345 678'])(
  'the phone field sends "%s" as a Vietnamese number',
  async typed => {
    await submitNumber(typed);

    expect(api.requestPhoneCode).toHaveBeenCalledWith('+84912345678', 'vi');
  },
);

test('another country can be chosen from the list', async () => {
  fireEvent.press(screen.getByText('+84'));
  fireEvent.changeText(await screen.findByPlaceholderText('Tìm quốc gia'), 'Japan');
  const japan = await screen.findByText('Japan (+81)');
  await act(async () => fireEvent.press(japan));

  await submitNumber('9012345678');

  expect(api.requestPhoneCode).toHaveBeenCalledWith('+819012345678', 'vi');
});
