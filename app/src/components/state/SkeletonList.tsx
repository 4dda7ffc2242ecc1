import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { SPACE } from '../../constants/theme';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

/** The loading state of a divided `Card` of `count` list rows. */
export function SkeletonList({ count = 4, label }: { count?: number; label?: string }): ReactElement {
  return (
    <SkeletonGroup label={label}>
      <Card divided>
        {range(count).map((index) => (
          <Row key={index} gap="md" style={{ padding: SPACE.md }}>
            <Skeleton width={40} height={40} />
            <Stack flex>
              <Skeleton width="55%" />
              <Skeleton width="80%" height={10} />
            </Stack>
          </Row>
        ))}
      </Card>
    </SkeletonGroup>
  );
}
