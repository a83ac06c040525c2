import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Column } from '../../../components/Stack';
import { useAfterHidden } from '../../../components/useAfterHidden';

const TOPICS = [
  { name: 'distance', icon: 'map-marker-distance' },
  { name: 'time', icon: 'clock-outline' },
  { name: 'month', icon: 'calendar-month-outline' },
  { name: 'limits', icon: 'traffic-light-outline' },
] as const;

interface EstimateSheetProps {
  isVisible: boolean;
  onClose(): void;
}

/** "How we estimate". */
export function EstimateSheet({ isVisible, onClose }: EstimateSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { closeThen, onHidden } = useAfterHidden(onClose);
  return (
    <Sheet
      title={t('jobs:estimate.title')}
      isVisible={isVisible}
      onClose={onClose}
      onHidden={onHidden}
      footer={
        <Button
          variant="secondary"
          label={t('jobs:estimate.editTravel')}
          onPress={() => closeThen(() => navigation.navigate('EditTravel'))}
        />
      }
    >
      <Column>
        {TOPICS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`jobs:estimate.${name}.title`)}
            hint={t(`jobs:estimate.${name}.body`)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
