import type { Reading } from '@coilside/domain';
import type { ReactElement } from 'react';
import { AppText, Card, Divider, Icon, IconButton, Row } from '../../../components';
import { ReadingSummary } from './ReadingSummary';
import { ShareReadingButton } from './ShareReadingButton';

interface ReadingCardProps {
  reading: Reading;
  onEdit(): void;
  onDelete(): void;
}

export function ReadingCard({ reading, onEdit, onDelete }: ReadingCardProps): ReactElement {
  return (
    <Card role="group" aria-label={`${reading.refrigerant} reading`}>
      <ReadingSummary
        reading={reading}
        actions={
          <>
            <ShareReadingButton reading={reading} />
            <IconButton variant="tonal" icon="edit" label="Edit reading" onPress={onEdit} />
            <IconButton variant="tonal" icon="delete-outline" label="Delete reading" onPress={onDelete} />
          </>
        }
      />
      {!!reading.jobNote && (
        <>
          <Divider />
          <Row align="flex-start">
            <Icon name="notes" size={20} color="textSecondary" />
            <AppText>{reading.jobNote}</AppText>
          </Row>
        </>
      )}
    </Card>
  );
}
