import { act, fireEvent, screen } from '@testing-library/react-native';
import { updateUsageCounters } from '../../src/db/usageCounters';
import { createFakeApi, pressElement, renderApp } from './support/renderApp';

const TITLE = 'Bạn thấy Hai Họ thế nào?';

beforeEach(() =>
  updateUsageCounters(counters => ({ ...counters, activeDayCount: 6, launchCount: 9 })),
);

test('the tenth launch on the seventh day asks, and stores the answer as feedback', async () => {
  const sendFeedback = jest.fn();
  await renderApp('/me', createFakeApi({ operations: { 'account.sendFeedback': sendFeedback } }));
  const stars = await screen.findByRole('slider');

  await act(async () =>
    fireEvent(stars, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
  );
  await pressElement('button', 'Gửi');

  expect(sendFeedback).toHaveBeenCalledWith({ starCount: 1, comment: '' });
});

test('the next launch does not ask again', async () => {
  await renderApp('/me', createFakeApi());
  await screen.findByText(TITLE);
  screen.unmount();

  await renderApp('/me', createFakeApi());

  expect(screen.queryByText(TITLE)).toBeNull();
});

test('a launch into a task does not ask', async () => {
  await renderApp('/new-project', createFakeApi());

  expect(screen.queryByText(TITLE, { includeHiddenElements: true })).toBeNull();
});
