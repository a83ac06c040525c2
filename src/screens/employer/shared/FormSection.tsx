import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';

interface FormSectionProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

export function FormSection({ icon, title, children }: FormSectionProps) {
  return (
    <Card style={styles.section}>
      <Row gap="md">
        <IconTile icon={icon} size={36} />
        <Text role="heading" variant="cardTitle" style={styles.title}>
          {title}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.lg },
  title: { flex: 1 },
});
