import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

/** The loading state of `count` result cards, each with a badge, a title, a figure and two lines. */
export function SkeletonCards({ count = 3, label }: { count?: number; label?: string }): ReactElement {
  return (
    <SkeletonGroup label={label}>
      {range(count).map((index) => (
        <Card key={index} gap="md">
          <Skeleton width={132} height={24} radius="full" />
          <Row justify="space-between">
            <Skeleton width="45%" height={18} />
            <Skeleton width={72} height={18} />
          </Row>
          <Skeleton width="60%" height={10} />
          <Skeleton width="85%" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
