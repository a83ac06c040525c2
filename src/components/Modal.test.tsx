import { act, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard, Modal as SystemModal, Platform } from 'react-native';

import { pressControl } from '../../test/controls';
import { renderScreen } from '../../test/render';
import { Sheet } from './Sheet';

async function renderSheet() {
  const onHidden = jest.fn();
  renderScreen(function Subject() {
    const [isVisible, setIsVisible] = useState(true);
    return (
      <Sheet
        title="Photo"
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        onHidden={onHidden}
      >
        {null}
      </Sheet>
    );
  });
  await screen.findByText('Photo');
  return onHidden;
}

afterEach(() => jest.restoreAllMocks());

test('on iOS, onHidden waits until the system has dismissed the modal', async () => {
  jest.spyOn(SystemModal.prototype, 'componentDidUpdate').mockReturnValue();
  const onHidden = await renderSheet();

  await pressControl('Close');
  await waitFor(() =>
    expect(screen.queryByText('Photo')).not.toBeOnTheScreen(),
  );
  expect(onHidden).not.toHaveBeenCalled();
  act(() => screen.UNSAFE_getByType(SystemModal).props.onDismiss());

  expect(onHidden).toHaveBeenCalledTimes(1);
});

test('on Android, Back closes the modal and onHidden follows', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onHidden = await renderSheet();

  act(() => screen.UNSAFE_getByType(SystemModal).props.onRequestClose());

  await waitFor(() => expect(onHidden).toHaveBeenCalledTimes(1));
});

test('opening a modal closes the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderSheet();

  expect(dismissKeyboard).toHaveBeenCalled();
});
