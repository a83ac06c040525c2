import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';

import { Field } from '../../../components/Field';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook, radius, sizes, spacing } from '../../../theme';
import {
  formatDay,
  formatTimeOfDay,
  formatWeekday,
  getIstDayStart,
  isTodayInIst,
} from '../../../utils/dates';
import { listInterviewDays, listInterviewTimes } from './interviewSlots';

interface InterviewTimePickerProps {
  /** Milliseconds since the epoch. */
  value?: number;
  onChange(value: number | undefined): void;
}

export function InterviewTimePicker({
  value,
  onChange,
}: InterviewTimePickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = Date.now();
  const days = listInterviewDays(now);
  const [selectedDay, setSelectedDay] = useState(
    value ? getIstDayStart(value) : (days.find(day => day > now) ?? days[0]),
  );

  function selectDay(day: number) {
    const sameTimeOfDay = value && value - selectedDay + day;
    setSelectedDay(day);
    onChange(listInterviewTimes(day, now).find(time => time === sameTimeOfDay));
  }

  return (
    <>
      <Field label={t('hiring:interview.day')}>
        <ScrollView
          horizontal
          role="radiogroup"
          showsHorizontalScrollIndicator={false}
          style={styles.days}
          contentContainerStyle={styles.daysContent}
        >
          {days.map(day => (
            <Slot
              key={day}
              caption={
                isTodayInIst(day)
                  ? t('hiring:interview.today')
                  : formatWeekday(t, day)
              }
              label={formatDay(t, day)}
              isSelected={day === selectedDay}
              onPress={() => selectDay(day)}
              style={styles.day}
            />
          ))}
        </ScrollView>
      </Field>
      <Field label={t('hiring:interview.time')}>
        <Row isWrapping role="radiogroup" style={styles.times}>
          {listInterviewTimes(selectedDay, now).map(time => (
            <Slot
              key={time}
              label={formatTimeOfDay(time)}
              isSelected={time === value}
              onPress={() => onChange(time)}
              style={styles.time}
            />
          ))}
        </Row>
      </Field>
    </>
  );
}

interface SlotProps {
  label: string;
  caption?: string;
  isSelected: boolean;
  onPress(): void;
  style: StyleProp<ViewStyle>;
}

function Slot({ label, caption, isSelected, onPress, style }: SlotProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.slot, isSelected && styles.selected, style]}
    >
      {caption ? (
        <Text variant="meta" color={isSelected ? 'onPrimary' : 'textSecondary'}>
          {caption}
        </Text>
      ) : null}
      <Text
        variant={caption ? 'label' : 'metaMedium'}
        color={isSelected ? 'onPrimary' : 'text'}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  days: { marginHorizontal: -spacing.xl },
  daysContent: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  day: {
    minWidth: 72,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  times: { gap: 6 },
  time: { minWidth: '23.5%', flexGrow: 1, maxWidth: '32%' },
  slot: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
