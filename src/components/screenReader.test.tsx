import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderScreen } from '../../test/render';
import { ErrorMessage } from './ErrorMessage';
import { RadiusSlider } from './RadiusSlider';
import { Text } from './Text';

// React Native translates aria-* props in View, but not all of them in Text and none in a library's native view.

test('the radius slider passes its name and value as native props', async () => {
  renderScreen(() => <RadiusSlider value={7} onChange={() => {}} />);

  const slider = await screen.findByLabelText('Distance');

  expect(slider).toHaveProp('accessibilityLabel', 'Distance');
  expect(slider).toHaveProp('accessibilityValue', { text: '7\u00a0km' });
});

test('a live Text passes its live region as a native prop', async () => {
  renderScreen(() => <Text aria-live="polite">2 years</Text>);

  expect(await screen.findByText('2 years')).toHaveProp(
    'accessibilityLiveRegion',
    'polite',
  );
});

test('iOS, which has no live regions, announces an error message', async () => {
  renderScreen(() => <ErrorMessage message="Enter your name." />);

  await screen.findByText('Enter your name.');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter your name.',
  );
});
