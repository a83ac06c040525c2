import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildPayout, buildWallet } from '../../../test/builders/wallet';
import { fillField, pressControl } from '../../../test/controls';
import { listRequests, refuse } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/render';
import { PayoutSetupScreen } from './PayoutSetupScreen';

const FAILURE_MESSAGE = 'The payout outcome is unknown.';

function renderSetup(routes = {}) {
  const { requests } = renderScreen(PayoutSetupScreen, {
    routes: {
      'GET /wallet': buildWallet(),
      'POST /payouts/preview': buildPayout(),
      'POST /payouts': refuse(500, FAILURE_MESSAGE),
      ...routes,
    },
  });

  const listKeys = () =>
    listRequests(requests, 'POST /payouts').map(request =>
      request.headers.get('Idempotency-Key'),
    );
  return { requests, listKeys };
}

async function fillUpiId(text) {
  await userEvent.paste(await screen.findByPlaceholderText('name@bank'), text);
}

async function fillBankAccount(repeatedNumber) {
  await pressControl('Bank account', 'tab');
  await fillField('Name on the account', 'Priya Kale');
  await fillField('Account number', '000123456789');
  await fillField('Type the number again', repeatedNumber);
  await fillField('IFSC', 'SBIN0001234');
}

async function confirmAndFail() {
  await pressControl('Confirm withdrawal');
  await screen.findByText(FAILURE_MESSAGE);
}

async function cancelConfirmation() {
  await pressControl('Cancel');
  await waitFor(() =>
    expect(screen.queryByText('Cancel')).not.toBeOnTheScreen(),
  );
}

test('proposes no more than is left of the daily limit', async () => {
  renderSetup({
    'GET /wallet': buildWallet({
      withdrawable_inr: 9000,
      daily_remaining_inr: 2500,
    }),
  });

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('2,500');
});

test('a retry of one confirmation repeats its key', async () => {
  const { listKeys } = renderSetup();
  await fillUpiId('priya@okaxis');
  await pressControl('Continue');

  await confirmAndFail();
  await confirmAndFail();

  expect(listKeys()).toEqual([expect.any(String), listKeys()[0]]);
});

test('a reopened confirmation of the same payout repeats its key', async () => {
  const { listKeys } = renderSetup();
  await fillUpiId('priya@okaxis');
  await pressControl('Continue');
  await confirmAndFail();
  await cancelConfirmation();

  await pressControl('Continue');
  await confirmAndFail();

  expect(listKeys()).toEqual([expect.any(String), listKeys()[0]]);
});

test('a changed amount gets a new key', async () => {
  const { listKeys } = renderSetup();
  await fillUpiId('priya@okaxis');
  await pressControl('Continue');
  await confirmAndFail();
  await cancelConfirmation();

  await fillField('Amount', '200');
  await pressControl('Continue');
  await confirmAndFail();

  expect(new Set(listKeys()).size).toBe(2);
});

test('different account numbers are refused before any request', async () => {
  const { requests } = renderSetup();
  await fillBankAccount('000123456780');

  await pressControl('Continue');

  expect(await screen.findByText(/numbers are different/)).toBeOnTheScreen();
  expect(listRequests(requests, 'POST /payouts/preview')).toEqual([]);
});

test('a bank payout leaves out a UPI ID that was typed earlier', async () => {
  const { requests } = renderSetup();
  await fillUpiId('priya@okaxis');
  await fillBankAccount('0001 23456789');

  await pressControl('Continue');

  await screen.findByText('Withdraw ₹300?');
  expect(listRequests(requests, 'POST /payouts/preview')[0].body).toEqual({
    amount_inr: 300,
    method: 'bank',
    account_holder: 'Priya Kale',
    account_number: '0001 2345 6789',
    ifsc: 'SBIN 0001234',
  });
});
