import type { ReactNode } from 'react';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps) {
  return (
    <Card>
      <Text role="heading" variant="cardTitle">
        {title}
      </Text>
      {children}
    </Card>
  );
}
