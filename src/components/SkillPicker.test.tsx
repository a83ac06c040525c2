import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../test/render';
import { SkillPicker } from './SkillPicker';

function renderPicker(value) {
  const onChange = jest.fn();
  renderScreen(
    () => <SkillPicker label="Skills" value={value} onChange={onChange} />,
    {
      routes: {
        'GET /skills': { items: [{ id: 'billing', label: 'Billing' }] },
      },
    },
  );
  return onChange;
}

test('adds a tapped suggestion', async () => {
  const onChange = renderPicker(['Tally']);

  await userEvent.press(await screen.findByText('Billing'));

  expect(onChange).toHaveBeenCalledWith(['Tally', 'Billing']);
});

test('offers no custom skill for the English name of a translated suggestion', async () => {
  renderScreen(
    () => <SkillPicker label="Skills" value={[]} onChange={jest.fn()} />,
    {
      routes: {
        'GET /skills': { items: [{ id: 'cash_handling', label: 'कैश संभालना' }] },
      },
    },
  );

  await userEvent.type(
    await screen.findByLabelText('Skills'),
    'Cash handling',
    { skipBlur: true },
  );

  await screen.findByText('कैश संभालना');
  expect(screen.queryByText(/“Cash handling”/)).toBeNull();
});

test('removes a tapped selection', async () => {
  const onChange = renderPicker(['Tally', 'Cooking']);

  await userEvent.press(await screen.findByText('Tally'));

  expect(onChange).toHaveBeenCalledWith(['Cooking']);
});

test('splits typed text at commas and skips repeats', async () => {
  const onChange = renderPicker(['Tally']);

  await userEvent.type(
    await screen.findByLabelText('Skills'),
    'Kites, tally,',
    { submitEditing: true },
  );

  expect(onChange).toHaveBeenCalledWith(['Tally', 'Kites']);
});

test('refuses a 21st skill and names the limit', async () => {
  const onChange = renderPicker(
    Array.from({ length: 20 }, (_, index) => `Skill ${index}`),
  );

  await userEvent.press(await screen.findByText('Billing'));

  expect(screen.getByText(/up to 20 skills/)).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});

test('offline, a search drops the suggestions of the earlier one', async () => {
  renderPicker([]);
  await screen.findByText('Billing');
  act(() => onlineManager.setOnline(false));

  await userEvent.type(screen.getByLabelText('Skills'), 'Kites');

  expect(
    await screen.findByText(/No suggestions while offline/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Billing')).not.toBeOnTheScreen();
});
