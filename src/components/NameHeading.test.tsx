import { render, screen } from '@testing-library/react-native';

import { NameHeading } from './NameHeading';

test.each([
  ['Priya Kale', 18],
  ['Venkatanarasimha Rao', 14],
  ['Shree Sai Medical and General Stores', 14],
])('%s has the font size %d', (name, fontSize) => {
  render(<NameHeading name={name} />);

  expect(screen.getByRole('heading', { name })).toHaveStyle({ fontSize });
});
