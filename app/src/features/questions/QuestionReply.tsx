import type { CounterQuestion } from '@coilside/domain';
import type { ReactElement } from 'react';
import { Banner, formatEventTime, Stack, useCurrentMinute } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ProposedPartCard } from './ProposedPartCard';

/** The store's answer. It renders nothing while the question waits. */
export function QuestionReply({
  question,
  isCached,
}: {
  question: CounterQuestion;
  isCached?: boolean;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const now = useCurrentMinute();
  const { store, repliedAt, replyNote, replyPart } = question;
  if (!repliedAt) return null;
  return (
    <Stack>
      <Banner
        tone="info"
        icon="chat"
        title={`${store.name} answered · ${formatEventTime(repliedAt, now)}`}
        message={replyNote || undefined}
      />
      {replyPart && (
        <ProposedPartCard
          part={replyPart}
          isCached={isCached}
          onPress={() => navigation.navigate('PartDetail', { id: replyPart.product.id })}
        />
      )}
    </Stack>
  );
}
