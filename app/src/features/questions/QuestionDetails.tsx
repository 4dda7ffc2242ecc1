import type { CounterQuestion } from '@coilside/domain';
import { listQuestionFacts } from '@coilside/domain/lookup';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useQuestionPhotoQuery } from '../../api/questions';
import { AppText, Banner, Card, joinUnits, Row, Skeleton, Stack, useBreakpoint } from '../../components';
import { FlammabilityMark } from '../crossref/FlammabilityMark';
import { ZoomablePhoto } from '../photo/ZoomablePhoto';

function QuestionPhoto({ questionId }: { questionId: string }): ReactElement {
  const { data: uri, isFetching, refetch } = useQuestionPhotoQuery(questionId);
  const height = useBreakpoint().isTablet ? 260 : 200;
  if (uri) return <ZoomablePhoto photo={{ uri }} height={height} />;
  if (isFetching) return <Skeleton height={height} radius="card" />;
  return (
    <Banner
      tone="warning"
      icon="broken-image"
      title="The photo didn't load"
      action={{ label: 'Retry', onPress: () => void refetch() }}
    />
  );
}

/** What the technician sent: the photo, the answers and the measurements. */
export function QuestionDetails({ question }: { question: CounterQuestion }): ReactElement {
  const { id, hasPhoto, lookup, warrantySerial } = question;
  const facts = listQuestionFacts(lookup, warrantySerial);
  return (
    <Stack>
      {hasPhoto && <QuestionPhoto questionId={id} />}
      {facts.length > 0 && (
        <Card>
          {facts.map(({ label, value }) => (
            <Row key={label} wrap align="flex-start">
              <AppText color="textSecondary" style={styles.label}>
                {label}
              </AppText>
              <Row style={styles.value}>
                <AppText variant="bodyStrong">{joinUnits(value)}</AppText>
                {value === lookup.refrigerant && <FlammabilityMark refrigerant={value} />}
              </Row>
            </Row>
          ))}
        </Card>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 92 },
  value: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
