import { Card } from '../../../components/Card';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { Column, Row } from '../../../components/Stack';
import { sizes } from '../../../theme';

/** The shape of a form of FormSections. */
export function FormSectionsSkeleton() {
  return (
    <Skeleton>
      {[0, 1].map(sectionIndex => (
        <Card key={sectionIndex}>
          <Column gap="xl">
            <Row gap="md">
              <SkeletonBlock width={36} height={36} />
              <SkeletonBlock width="40%" height={18} />
            </Row>
            {[72, 96, 120].map(labelWidth => (
              <Column key={labelWidth} gap="md">
                <SkeletonBlock width={labelWidth} />
                <SkeletonBlock height={sizes.field} />
              </Column>
            ))}
          </Column>
        </Card>
      ))}
    </Skeleton>
  );
}
