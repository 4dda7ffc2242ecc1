import type { CounterQuestionSummary } from '@coilside/domain';
import { formatQuestionSubject } from '@coilside/domain/lookup';
import type { ReactElement } from 'react';
import { Badge, Card, formatEventTime, ListRow, useCurrentMinute } from '../../components';

interface QuestionListProps {
  questions: readonly CounterQuestionSummary[];
  /** Whom each row names: the party that the viewer is not. */
  party: 'customer' | 'store';
  selectedId?: string;
  onOpen: (id: string) => void;
}

export function QuestionList({
  questions,
  party,
  selectedId,
  onOpen,
}: QuestionListProps): ReactElement | null {
  const now = useCurrentMinute();
  if (questions.length === 0) return null;
  const waitingBadge =
    party === 'customer' ? (
      <Badge tone="highlight" icon="help" label="Question" />
    ) : (
      <Badge tone="warning" label="Asked" />
    );
  return (
    <Card divided>
      {questions.map((question) => (
        <ListRow
          key={question.id}
          title={formatQuestionSubject(question.lookup)}
          subtitle={`${question[party].name} · ${formatEventTime(question.repliedAt ?? question.createdAt, now)}`}
          trailing={question.repliedAt ? <Badge tone="info" icon="chat" label="Answered" /> : waitingBadge}
          selected={question.id === selectedId}
          onPress={() => onOpen(question.id)}
        />
      ))}
    </Card>
  );
}
