import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, useTheme } from '../theme';
import { Card } from './Card';
import { Column, Row } from './Stack';

export function SkeletonBlock({
  width = '100%',
  height = 14,
  isRound,
}: {
  width?: DimensionValue;
  height?: number;
  isRound?: boolean;
}) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: isRound ? radius.pill : radius.control,
        backgroundColor: colors.divider,
      }}
    />
  );
}

/** Holds SkeletonBlocks, and tells screen readers that content is loading. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('common:loading')}
      gap="md"
      style={styles.skeleton}
    >
      {children}
    </Column>
  );
}

function RowSkeleton() {
  return (
    <Row gap="md">
      <SkeletonBlock width={44} height={44} />
      <Column isFlexible gap="sm">
        <SkeletonBlock width="75%" height={16} />
        <SkeletonBlock width="45%" height={12} />
      </Column>
    </Row>
  );
}

/** The shape of a list of cards, each with an avatar and lineCount further lines. */
export function CardListSkeleton({ lineCount = 2 }: { lineCount?: number }) {
  return (
    <Skeleton>
      {[0, 1, 2, 3].map(cardIndex => (
        <Card key={cardIndex}>
          <RowSkeleton />
          {Array.from({ length: lineCount }, (_, lineIndex) => (
            <SkeletonBlock
              key={lineIndex}
              width={lineIndex % 2 ? '100%' : '55%'}
              height={22}
            />
          ))}
        </Card>
      ))}
    </Skeleton>
  );
}

/** The shape of ListSections. rowCounts has the number of rows in each. */
export function SectionListSkeleton({ rowCounts }: { rowCounts: number[] }) {
  return (
    <Skeleton>
      {rowCounts.map((rowCount, sectionIndex) => (
        <Card key={sectionIndex} style={styles.section}>
          {Array.from({ length: rowCount }, (_, rowIndex) => (
            <RowSkeleton key={rowIndex} />
          ))}
        </Card>
      ))}
    </Skeleton>
  );
}

/** The shape of a form: labels above fields. */
export function FormSkeleton() {
  return (
    <Skeleton>
      <Column gap="xl" style={styles.form}>
        {[120, 160, 96].map(labelWidth => (
          <Column key={labelWidth} gap="md">
            <SkeletonBlock width={labelWidth} />
            <SkeletonBlock height={sizes.field} />
          </Column>
        ))}
      </Column>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  section: { gap: spacing.lg },
  form: { padding: spacing.sm },
});
