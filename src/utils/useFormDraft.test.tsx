import { act, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { createFullStorage } from '../../test/fakeServices';
import { renderScreen } from '../../test/render';
import { FormTextField } from '../components/FormTextField';
import { useFormDraft } from './useFormDraft';

const STORAGE_ERROR = /Could not save on this phone/;

function DraftForm() {
  const form = useForm({ defaultValues: { name: '' } });
  const { isLoading } = useFormDraft('draft', form);
  return isLoading ? null : (
    <FormTextField control={form.control} name="name" label="Name" />
  );
}

test('a draft that cannot be stored shows an error', async () => {
  renderScreen(DraftForm, { services: { storage: createFullStorage() } });

  await userEvent.type(await screen.findByLabelText('Name'), 'Priya');

  expect(await screen.findByText(STORAGE_ERROR)).toBeOnTheScreen();
});

test('further failed writes do not repeat the error', async () => {
  renderScreen(DraftForm, { services: { storage: createFullStorage() } });
  await userEvent.type(await screen.findByLabelText('Name'), 'Priya');
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  await userEvent.type(screen.getByLabelText('Name'), ' Kale');

  expect(screen.queryByText(STORAGE_ERROR)).not.toBeOnTheScreen();
});

test('a corrupt draft leaves the form at its defaults', async () => {
  renderScreen(DraftForm, { storedItems: { 'account:draft': '{"name":' } });

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
});
