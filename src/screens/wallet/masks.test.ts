import fc from 'fast-check';
import { formatWithMask } from 'react-native-mask-input';

import {
  createAccountNumberMask,
  createIfscMask,
  createVerbatimMask,
} from './masks';

function applyMask(mask, text) {
  return formatWithMask({ mask, text }).masked;
}

function removeSpaces(text) {
  return text.replace(/\s/g, '');
}

const typedTexts = fc.oneof(
  fc.stringMatching(/^[ 0-9A-Za-z]{0,40}$/),
  fc.string({ unit: 'grapheme', maxLength: 40 }),
);

test.each([createAccountNumberMask, createIfscMask, createVerbatimMask])(
  '%p changes nothing but spaces',
  mask => {
    fc.assert(
      fc.property(typedTexts, text => {
        expect(removeSpaces(applyMask(mask, text))).toBe(removeSpaces(text));
      }),
      { seed: 1 },
    );
  },
);

test('groups an account number by four', () => {
  expect(applyMask(createAccountNumberMask, '00012 3456789')).toBe(
    '0001 2345 6789',
  );
});

test('keeps the letter O in an IFSC, for the server to name', () => {
  expect(applyMask(createIfscMask, 'SBINO001234')).toBe('SBIN O001234');
});

test('keeps a space inside a UPI ID, whose removal would name another account', () => {
  expect(applyMask(createVerbatimMask, ' priya kale@oksbi')).toBe(
    'priya kale@oksbi',
  );
});
