import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { Column, Row } from '../../../components/Stack';
import { sizes } from '../../../theme';

/** The shape of the dashboard's title row and its CompanyJobCards. */
export function DashboardSkeleton() {
  return (
    <Skeleton>
      <Row isSpread>
        <SkeletonBlock width={96} height={20} />
        <SkeletonBlock width={128} height={sizes.button} />
      </Row>
      {[0, 1, 2].map(cardIndex => (
        <Card key={cardIndex}>
          <SkeletonBlock width="65%" height={18} />
          <SkeletonBlock width="45%" height={12} />
          <Row>
            {[0, 1, 2, 3].map(stageIndex => (
              <Column key={stageIndex} isFlexible gap="sm" style={styles.stage}>
                <SkeletonBlock width={40} height={40} isRound />
                <SkeletonBlock width={52} height={12} />
              </Column>
            ))}
          </Row>
          <SkeletonBlock height={6} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ stage: { alignItems: 'center' } });
