import type { ColorName } from '../theme';
import { Text } from './Text';

/** The lengths that fit beside an avatar at the section size, on a 360 dp screen with 130% text. */
const MAX_WORD_LENGTH = 12;
const MAX_NAME_LENGTH = 24;

/** The name of a person or a company. A long one is set smaller, so that it wraps between words. */
export function NameHeading({
  name,
  color,
}: {
  name: string;
  color?: ColorName;
}) {
  const isLong =
    name.length > MAX_NAME_LENGTH ||
    name.split(' ').some(word => word.length > MAX_WORD_LENGTH);
  return (
    <Text
      role="heading"
      variant={isLong ? 'label' : 'section'}
      color={color}
      numberOfLines={3}
    >
      {name}
    </Text>
  );
}
