import { Card } from '../../../components/Card';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { Column, Row } from '../../../components/Stack';
import { sizes } from '../../../theme';

/** The shape of CompanyScreen: the status notice, the details and the Edit button. */
export function CompanySkeleton() {
  return (
    <Skeleton>
      <Column gap="lg">
        <SkeletonBlock height={84} />
        <SkeletonBlock width={64} height={12} />
        <Card>
          {[0, 1, 2].map(index => (
            <Row key={index} gap="md">
              <SkeletonBlock width={40} height={40} />
              <Column isFlexible gap="sm">
                <SkeletonBlock width="40%" />
                <SkeletonBlock width="65%" height={12} />
              </Column>
            </Row>
          ))}
        </Card>
        <SkeletonBlock height={sizes.button} />
      </Column>
    </Skeleton>
  );
}
