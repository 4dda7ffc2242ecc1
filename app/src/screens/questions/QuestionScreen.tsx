import { type CounterQuestion, PHOTO_RETENTION_DAYS } from '@coilside/domain';
import { formatQuestionSubject, listQuestionFacts } from '@coilside/domain/lookup';
import type { ReactElement } from 'react';
import { useQuestionQuery } from '../../api/questions';
import { useStoreById } from '../../api/stores';
import {
  AppText,
  Banner,
  formatEventTime,
  PageHeading,
  Screen,
  Section,
  useCurrentMinute,
} from '../../components';
import { AccessGate } from '../../features/account/AccessGate';
import { ScreenHeader } from '../../features/header/ScreenHeader';
import { describeReplyTime } from '../../features/questions/AskCounter';
import { QuestionDetails } from '../../features/questions/QuestionDetails';
import { QuestionReply } from '../../features/questions/QuestionReply';
import { QueryState } from '../../features/query/QueryState';
import { StoreContactButtons } from '../../features/stores/StoreContactButtons';
import type { RootScreenProps } from '../../navigation/routes';
import { DeleteQuestionButton } from './DeleteQuestionButton';
import { OrderReplyBar } from './OrderReplyBar';

function QuestionContent({
  question,
  isCached,
}: {
  question: CounterQuestion;
  isCached: boolean;
}): ReactElement {
  const now = useCurrentMinute();
  const store = useStoreById(question.store.id);
  const hasDetails =
    question.hasPhoto || listQuestionFacts(question.lookup, question.warrantySerial).length > 0;
  return (
    <>
      <PageHeading overline="You asked about" title={formatQuestionSubject(question.lookup)} />
      {!question.repliedAt && (
        <Banner
          tone="success"
          icon="check-circle"
          title={`Sent to ${question.store.name} · ${formatEventTime(question.createdAt, now)}`}
          message={`${store ? `${describeReplyTime(store, now)}. ` : ''}We'll notify you, also by email.`}
        />
      )}
      <QuestionReply question={question} isCached={isCached} />
      {store && <StoreContactButtons store={store} callLabel={`Call ${store.name}`} showDirections={false} />}
      {hasDetails && (
        <Section title="What you sent">
          <QuestionDetails question={question} />
        </Section>
      )}
      <AppText variant="bodySmall">
        Only you and the staff at {question.store.name} see this question.
        {question.hasPhoto && ` The photo is deleted after ${PHOTO_RETENTION_DAYS} days.`}
      </AppText>
      <DeleteQuestionButton question={question} />
    </>
  );
}

/** A technician's question to the counter, and its answer. */
export function QuestionScreen({ route }: RootScreenProps<'Question'>): ReactElement {
  const query = useQuestionQuery(route.params.id);
  const question = query.error?.status === 404 ? undefined : query.data;
  return (
    <Screen
      width="form"
      header={<ScreenHeader title="Ask the counter" showPriceToggle showCart />}
      footer={
        question?.replyPart?.failsRefrigerantOrSupply === false && (
          <OrderReplyBar question={question} part={question.replyPart} />
        )
      }
    >
      <AccessGate level="signed_in" purpose="see this question">
        <QueryState query={query} cacheMessage="The store may have answered since.">
          {(data, { isCached }) => <QuestionContent question={data} isCached={isCached} />}
        </QueryState>
      </AccessGate>
    </Screen>
  );
}
