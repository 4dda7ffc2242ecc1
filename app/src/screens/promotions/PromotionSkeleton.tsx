import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Card, Skeleton, SkeletonGroup } from '../../components';

export function PromotionSkeleton({ count }: { count: number }): ReactElement {
  return (
    <SkeletonGroup label="Loading offers">
      {range(count).map((index) => (
        <Card key={index}>
          <Skeleton height={164} />
          <Skeleton width="75%" height={18} />
          <Skeleton width="45%" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
