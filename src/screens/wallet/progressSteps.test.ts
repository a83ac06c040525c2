import { buildPayout } from '../../../test/builders/wallet';
import { i18n } from '../../i18n';
import { listPayoutSteps } from './progressSteps';

function listTitles(overrides) {
  return listPayoutSteps(i18n.t, buildPayout(overrides)).map(
    step => step.title,
  );
}

test('a payout that staff refused has no approval step', () => {
  expect(listTitles({ status: 'failed' })).toEqual([
    'Request received',
    'Could not be paid',
  ]);
});

test('a payout that the gateway failed keeps its approval step', () => {
  expect(
    listTitles({ status: 'failed', approved_at: '2027-01-06T06:00:00Z' }),
  ).toEqual(['Request received', 'Approved', 'Could not be paid']);
});
