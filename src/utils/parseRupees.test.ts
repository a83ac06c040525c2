import fc from 'fast-check';

import cases from '../../testdata/inputs.json';
import { limits } from '../api/limits';
import { formatRupees } from './format';
import { parseRupees } from './parseRupees';

const errorsByCause = { 'whole rupees only': 'fraction', negative: 'negative' };
const validAmounts = fc.integer({ min: 0, max: limits.SalaryInr.maximum });

test.each(cases.salary_inr)('reads the shared case $input', row => {
  expect(parseRupees(row.input)).toEqual({
    amount: row.expected,
    error: errorsByCause[row.expected_error],
  });
});

test.each(['Rs. 18,000/-', 'INR 18000', '18 000', '18000.00', '೧೮೦೦೦'])(
  'reads %s as 18000',
  text => {
    expect(parseRupees(text)).toEqual({ amount: 18000 });
  },
);

test.each([
  [' ₹ ', 'empty'],
  ['18,5', 'fraction'],
  ['18.000', 'fraction'],
  ['18k', 'notNumber'],
  ['1e5', 'notNumber'],
  ['15000-20000', 'notNumber'],
  ['1,00,00,001', 'tooLarge'],
])('refuses "%s" as %s', (text, error) => {
  expect(parseRupees(text)).toEqual({ error });
});

test('reads back every formatted amount', () => {
  fc.assert(
    fc.property(validAmounts, amount => {
      expect(parseRupees(formatRupees(amount))).toEqual({ amount });
    }),
    { seed: 1 },
  );
});

test('refuses every amount that has paise', () => {
  fc.assert(
    fc.property(
      validAmounts,
      fc.integer({ min: 1, max: 99 }),
      (rupees, paise) => {
        expect(parseRupees(`${rupees}.${paise}`)).toEqual({
          error: 'fraction',
        });
      },
    ),
    { seed: 1 },
  );
});
