import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Column } from '../../../components/Stack';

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
  const shouldEditTravel = useRef(false);

  function requestEditTravel() {
    shouldEditTravel.current = true;
    onClose();
  }

  function openRequestedScreen() {
    if (shouldEditTravel.current) {
      shouldEditTravel.current = false;
      navigation.navigate('EditTravel');
    }
  }

  return (
    <Sheet
      title={t('jobs:estimate.title')}
      isVisible={isVisible}
      onClose={onClose}
      onHidden={openRequestedScreen}
      footer={
        <Button
          variant="secondary"
          label={t('jobs:estimate.editTravel')}
          onPress={requestEditTravel}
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
