import { render, screen } from '@testing-library/react-native';

import { Text } from './Text';

test('Kannada in a heading uses the bold system font', () => {
  render(<Text variant="title">12 ಕೆಲಸಗಳು</Text>);

  expect(screen.getByText('ಕೆಲಸಗಳು')).toHaveStyle({
    fontFamily: 'System',
    fontWeight: '700',
  });
});

test('digits beside Kannada keep Poppins, without a fontWeight', () => {
  render(<Text variant="title">12 ಕೆಲಸಗಳು</Text>);

  const heading = screen.getByText('12 ಕೆಲಸಗಳು');

  expect(heading).toHaveStyle({ fontFamily: 'Poppins-Bold' });
  expect(heading).not.toHaveStyle({ fontWeight: '700' });
});

test('Kannada in body text is not bold', () => {
  render(<Text>ಕೆಲಸಗಳು</Text>);

  expect(screen.getByText('ಕೆಲಸಗಳು')).not.toHaveStyle({ fontWeight: '700' });
});

test('truncated Kannada has padding for its conjuncts', () => {
  render(<Text numberOfLines={2}>ಅರ್ಜಿ</Text>);

  expect(screen.getByText('ಅರ್ಜಿ')).toHaveStyle({ paddingBottom: 2 });
});

test('truncated Devanagari has no padding that could show the next line', () => {
  render(<Text numberOfLines={2}>नौकरी</Text>);

  expect(screen.getByText('नौकरी')).not.toHaveStyle({ paddingBottom: 2 });
});
