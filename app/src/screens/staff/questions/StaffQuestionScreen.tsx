import { type ReactElement, useEffect } from 'react';
import { useQuestionQuery } from '../../../api/questions';
import { EmptyState, Screen } from '../../../components';
import { useAuth } from '../../../context/useAuth';
import { AccessGate } from '../../../features/account/AccessGate';
import { ScreenHeader } from '../../../features/header/ScreenHeader';
import { QueryState } from '../../../features/query/QueryState';
import type { RootScreenProps } from '../../../navigation/routes';
import { getQuestionAlertKey, markAlertSeen } from '../seenAlerts';
import { ReplyView } from './ReplyView';

const WITHDRAWN_STATE = (
  <EmptyState
    icon="task-alt"
    tone="neutral"
    title="This question is gone"
    message="The technician deleted it, or it went to another store."
  />
);

/** A question with its reply form, as a screen or as the pane beside the queue. */
export function StaffQuestionView({
  questionId,
  isPane = false,
}: {
  questionId: string;
  isPane?: boolean;
}): ReactElement {
  const { isStaff } = useAuth();
  const query = useQuestionQuery(questionId);
  useEffect(() => markAlertSeen(getQuestionAlertKey(questionId)), [questionId]);
  const header = <ScreenHeader title="Question" {...(isPane && { onBack: undefined })} />;
  if (isStaff && query.data && query.error?.status !== 404)
    return <ReplyView question={query.data} header={header} />;
  return (
    <Screen header={header}>
      <AccessGate level="staff" purpose="answer questions">
        <QueryState query={query} notFound={WITHDRAWN_STATE}>
          {() => null}
        </QueryState>
      </AccessGate>
    </Screen>
  );
}

export function StaffQuestionScreen({ route }: RootScreenProps<'StaffQuestion'>): ReactElement {
  return <StaffQuestionView key={route.params.id} questionId={route.params.id} />;
}
