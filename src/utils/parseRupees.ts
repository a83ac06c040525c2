import { limits } from '../api/limits';
import { toLatinDigits } from './digits';

type RupeesError = 'empty' | 'negative' | 'fraction' | 'notNumber' | 'tooLarge';

type RupeesResult =
  | { amount: number; error?: undefined }
  | { amount?: undefined; error: RupeesError };

const CURRENCY_MARKS = /₹|rs\.?|inr|\/-$/gi;

/** Reads whole rupees as people write them: "18000", "₹ 1,20,000", "Rs. 500/-", "१८०००". */
export function parseRupees(text: string): RupeesResult {
  const numberText = toLatinDigits(text)
    .replace(/\s/g, '')
    .replace(CURRENCY_MARKS, '')
    .replace(/\.00?$/, '');
  if (numberText === '') {
    return { error: 'empty' };
  }
  if (/^[-−–]\d/.test(numberText)) {
    return { error: 'negative' };
  }
  // A comma before the last one or two digits is a decimal mark, not a group separator.
  if (/^[\d,]*(\.\d+|,\d\d?)$/.test(numberText)) {
    return { error: 'fraction' };
  }
  if (!/^\d[\d,]*$/.test(numberText)) {
    return { error: 'notNumber' };
  }
  const amount = Number(numberText.replace(/,/g, ''));
  return amount > limits.SalaryInr.maximum ? { error: 'tooLarge' } : { amount };
}
