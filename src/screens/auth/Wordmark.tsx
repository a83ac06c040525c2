import { Text } from '../../components/Text';

export function Wordmark({ size }: { size: number }) {
  return (
    <Text
      aria-label="Aaspaas"
      variant="display"
      color="onPrimary"
      allowFontScaling={false}
      style={{ fontSize: size, lineHeight: size * 1.4 }}
    >
      aaspaas
    </Text>
  );
}
