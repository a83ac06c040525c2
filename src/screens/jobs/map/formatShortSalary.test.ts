import { formatShortSalary } from './formatShortSalary';

test.each([
  [900, '₹900'],
  [18_000, '₹18k'],
  [18_550, '₹18.5k'],
  [99_999, '₹99.9k'],
  [120_000, '₹1.2L'],
  [1_000_000, '₹10L'],
])('formats %d as %s', (amount, expected) => {
  expect(formatShortSalary(amount)).toBe(expected);
});
