import { screen, userEvent } from '@testing-library/react-native';

import { pressControl } from '../../test/controls';
import { refuse } from '../../test/fakeApi';
import { renderScreen } from '../../test/render';
import { ReportSheet } from './ReportSheet';

function renderSheet(answer) {
  return renderScreen(
    () => (
      <ReportSheet
        subjectType="job"
        subjectId="job-1"
        isVisible
        onClose={() => {}}
      />
    ),
    {
      routes: { 'POST /disputes': answer },
    },
  );
}

async function sendReport() {
  await pressControl(/The job is fake/, 'radio');
  await userEvent.paste(screen.getByLabelText('Tell us more'), 'No such shop');
  await userEvent.press(screen.getByRole('button', { name: 'Send report' }));
}

test('sends the reason and the note', async () => {
  const { requests } = renderSheet({ id: 'dispute-1' });

  await sendReport();

  await screen.findByText(/Report sent/);
  expect(requests[0].body).toEqual({
    subject_type: 'job',
    subject_id: 'job-1',
    reason: 'fake',
    note: 'No such shop',
  });
});

test('asks for a reason before sending', async () => {
  const { requests } = renderSheet({ id: 'dispute-1' });

  await pressControl('Send report');

  expect(await screen.findByText('Choose what went wrong.')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('shows a refusal and keeps the note', async () => {
  renderSheet(refuse(409, 'You have already reported this.'));

  await sendReport();

  expect(
    await screen.findByText('You have already reported this.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Tell us more')).toHaveDisplayValue(
    'No such shop',
  );
});
