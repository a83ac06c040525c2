import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { limits } from '../api/limits';
import type { JobType } from '../api/schema';
import { Chip } from './Chip';
import { Row } from './Stack';

interface JobTypeChipsProps {
  selectedTypes: readonly JobType[];
  /** `radio` for one type, `checkbox` for any number. */
  role: 'radio' | 'checkbox';
  onPress(type: JobType): void;
}

/** The job types, two to a row. */
export function JobTypeChips({
  selectedTypes,
  role,
  onPress,
}: JobTypeChipsProps) {
  const { t } = useTranslation();
  return (
    <Row isWrapping role={role === 'radio' ? 'radiogroup' : undefined}>
      {limits.JobType.enum.map(type => (
        <Row key={type} style={styles.cell}>
          <Chip
            isStretched
            role={role}
            label={t(`common:jobType.${type}`)}
            isSelected={selectedTypes.includes(type)}
            onPress={() => onPress(type)}
          />
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: '40%' },
});
