import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { RootScreenProps } from '../../navigation/types';
import { AboutBanner } from './AboutBanner';

export function ArticleScreen({ route }: RootScreenProps<'Article'>) {
  const { t } = useTranslation();
  const { name } = route.params;
  const sections: Record<string, { heading: string; body: string }> = t(
    `settings:${name}.sections`,
    { returnObjects: true },
  );
  return (
    <Screen header={<ScreenHeader title={t(`settings:${name}.title`)} />}>
      <ScrollContent>
        {name === 'about' && <AboutBanner />}
        {Object.entries(sections).map(([key, { heading, body }]) => (
          <Card key={key}>
            <Column gap="xs">
              <Text role="heading" variant="cardTitle">
                {heading}
              </Text>
              <Text color="textSecondary">{body}</Text>
            </Column>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
