import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../test/render';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

function renderFailure(message) {
  const failure = { isActive: true };
  function Content() {
    if (failure.isActive) {
      throw new Error(message);
    }
    return <Text>Recovered</Text>;
  }
  const { requests } = renderScreen(
    () => (
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    ),
    { routes: { 'POST /error-reports': null } },
  );
  return { failure, requests };
}

async function waitForReport(requests) {
  await waitFor(() => expect(requests).toHaveLength(1));
  return requests[0];
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test('the recovery screen starts the app again', async () => {
  const { failure } = renderFailure('failed');
  const restartButton = await screen.findByRole('button', {
    name: 'Start again',
  });
  failure.isActive = false;

  await userEvent.press(restartButton);

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

test('the report carries no token', async () => {
  const report = await waitForReport(renderFailure('failed').requests);

  expect(report.headers.has('Authorization')).toBe(false);
  expect(Object.keys(report.body)).toEqual([
    'platform',
    'app_version',
    'message',
    'stack',
  ]);
});

test.each([
  '0b7e5c1a-3d2f-4a6b-9c8d-1e2f3a4b5c6d',
  '919876543210',
  '18.5074',
  'priya@example.test',
  'eyJhbGc.eyJqdGk.c2ln',
])('the report omits %s', async value => {
  const report = await waitForReport(
    renderFailure(`cannot read ${value}`).requests,
  );

  expect(report.body.message).toBe('Error: cannot read [redacted]');
  expect(report.body.stack).not.toContain(value);
});
