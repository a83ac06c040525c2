import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, radius, spacing, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface TimelineStep {
  title: string;
  icon: IconName;
  /** The line to the next step is green after a `success` step, and grey otherwise. */
  tone: Tone;
  /** Shown at the end of the title's line. */
  dateText?: string;
  detail?: ReactNode;
}

/** A vertical list of steps joined by a line, oldest first. */
export function Timeline({ steps }: { steps: TimelineStep[] }) {
  const styles = useStyles();
  return (
    <View role="list" style={styles.timeline}>
      {steps.map(({ title, icon, tone, dateText, detail }, index) => {
        const hasNext = index < steps.length - 1;
        return (
          <Row key={title} accessible role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <Icon name={icon} tone={tone} />
              {hasNext && (
                <View
                  style={[styles.line, tone === 'success' && styles.doneLine]}
                />
              )}
            </View>
            <Column isFlexible style={hasNext && styles.spaced}>
              <Row style={styles.heading}>
                <Text variant="label" style={styles.title}>
                  {title}
                </Text>
                <Text variant="meta" color="textSecondary">
                  {dateText}
                </Text>
              </Row>
              {detail}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  timeline: {
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.page,
  },
  step: { alignItems: 'stretch' },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  doneLine: { backgroundColor: colors.success },
  spaced: { paddingBottom: spacing.md },
  heading: { alignItems: 'baseline' },
  title: { flex: 1 },
}));
