// A fixed mask drops each character that it does not expect, which can turn a typing
// error into someone else's account. These masks are built from the text and change
// only its spacing, so the server sees every character and can name what is wrong.
import type { MaskArray } from 'react-native-mask-input';

const VISIBLE_CHARACTER = /\S/;
const ANY_CHARACTER = /[\s\S]/;

/** Keeps the text as typed, apart from leading spaces. */
export function createVerbatimMask(text = ''): MaskArray {
  return text
    .trimStart()
    .split('')
    .map((_, index) => (index === 0 ? VISIBLE_CHARACTER : ANY_CHARACTER));
}

function createGroupedMask(
  text: string,
  isGroupStart: (index: number) => boolean,
): MaskArray {
  const characters = text.replace(/\s/g, '');
  if (!/^[a-z\d]*$/i.test(characters)) {
    return createVerbatimMask(text);
  }
  return [...characters].flatMap((_, index) =>
    isGroupStart(index) ? [' ', VISIBLE_CHARACTER] : [VISIBLE_CHARACTER],
  );
}

/** Groups by four: 0001 2345 6789. */
export function createAccountNumberMask(text = ''): MaskArray {
  return createGroupedMask(text, index => index > 0 && index % 4 === 0);
}

/** Separates the bank from the branch: SBIN 0001234. */
export function createIfscMask(text = ''): MaskArray {
  return createGroupedMask(text, index => index === 4);
}
