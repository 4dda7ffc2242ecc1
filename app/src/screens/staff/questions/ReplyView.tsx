import { type CounterQuestion, counterReplySchema, MAX_REPLY_NOTE_LENGTH } from '@coilside/domain';
import { formatQuestionSubject } from '@coilside/domain/lookup';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useProposedPartQuery, useReplyMutation } from '../../../api/questions';
import {
  ActionBar,
  AppText,
  Banner,
  Button,
  ControlRow,
  FieldMessage,
  formatEventTime,
  Row,
  Screen,
  Section,
  SkeletonList,
  Stack,
  TextField,
  useBreakpoint,
  useCurrentMinute,
} from '../../../components';
import { ProposedPartCard } from '../../../features/questions/ProposedPartCard';
import { QuestionDetails } from '../../../features/questions/QuestionDetails';
import { QuestionReply } from '../../../features/questions/QuestionReply';
import { ErrorBanner } from '../../../features/query/ErrorBanner';
import { QueryState } from '../../../features/query/QueryState';
import { useExternalActions } from '../../../features/stores/useExternalActions';
import { PartChoiceSheet } from './PartChoiceSheet';
import { useReplyDraft } from './replyDrafts';

function QuestionHeading({
  question: { lookup, customer, createdAt },
}: {
  question: CounterQuestion;
}): ReactElement {
  const { callPhone } = useExternalActions();
  const { hasLargeText } = useBreakpoint();
  const { name, accountName, phone } = customer;
  return (
    <Row wrap>
      <Stack flex gap="none" style={hasLargeText && { minWidth: '100%' }}>
        <AppText headingLevel={1} variant="title">
          {formatQuestionSubject(lookup)}
        </AppText>
        <AppText color="textSupporting">
          <AppText weight="bold">{name}</AppText> · {accountName} ·{' '}
          {formatEventTime(createdAt, useCurrentMinute())}
        </AppText>
      </Stack>
      {!!phone && (
        <Button variant="outline" size="small" icon="call" label="Call" onPress={() => callPhone(phone)} />
      )}
    </Row>
  );
}

export function ReplyView({
  question,
  header,
}: {
  question: CounterQuestion;
  header: ReactNode;
}): ReactElement {
  const { draft, isEditing, updateDraft, discardDraft } = useReplyDraft(question);
  const [isChoosingPart, setIsChoosingPart] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const partQuery = useProposedPartQuery(question.id, isEditing ? draft.productId : null);
  const mutation = useReplyMutation(question.id);
  const hasVersionConflict = isEditing && draft.version !== question.version;
  const reply = counterReplySchema.safeParse({ ...draft, version: question.version });
  const error = partQuery.data?.failsRefrigerantOrSupply
    ? "That part can't be proposed: its refrigerant or supply is wrong"
    : hasSubmitted
      ? reply.error?.issues[0]?.message
      : undefined;

  function sendReply(): void {
    setHasSubmitted(true);
    if (reply.success) mutation.mutate(reply.data, { onSuccess: discardDraft });
  }

  const footer = (
    <ActionBar>
      <FieldMessage error={error} />
      {hasVersionConflict && (
        <Banner tone="warning" title="It has been answered meanwhile" message="That answer is shown above." />
      )}
      {!hasVersionConflict && <ErrorBanner error={mutation.error} />}
      <ControlRow>
        {!!question.repliedAt && <Button variant="outline" label="Keep answer" onPress={discardDraft} />}
        <Button
          flex
          icon="send"
          label={question.repliedAt ? 'Replace answer' : 'Send answer'}
          disabled={draft.productId !== null && partQuery.data?.failsRefrigerantOrSupply !== false}
          loading={mutation.isPending}
          onPress={sendReply}
        />
      </ControlRow>
    </ActionBar>
  );
  return (
    <Screen gap="md" header={header} footer={isEditing && footer}>
      <QuestionHeading question={question} />
      <QuestionReply question={question} />
      {!isEditing && (
        <Button
          variant="outline"
          size="small"
          icon="edit"
          label="Change answer"
          onPress={() => updateDraft({})}
        />
      )}
      <QuestionDetails question={question} />
      {isEditing && (
        <Section title="Your answer">
          {draft.productId !== null && (
            <QueryState query={partQuery} skeleton={<SkeletonList count={1} />}>
              {(part) => <ProposedPartCard part={part} />}
            </QueryState>
          )}
          <Row wrap>
            <Button
              flex
              variant="outline"
              size="small"
              icon="search"
              label={draft.productId ? 'Choose another part' : 'Choose a part'}
              onPress={() => setIsChoosingPart(true)}
            />
            {draft.productId !== null && (
              <Button variant="text" label="No part" onPress={() => updateDraft({ productId: null })} />
            )}
          </Row>
          <TextField
            label="Note to the technician"
            multiline
            maxLength={MAX_REPLY_NOTE_LENGTH}
            value={draft.note}
            onChangeText={(note) => updateDraft({ note })}
          />
        </Section>
      )}
      {isChoosingPart && (
        <PartChoiceSheet
          question={question}
          onSelect={(productId) => {
            updateDraft({ productId });
            setIsChoosingPart(false);
          }}
          onClose={() => setIsChoosingPart(false)}
        />
      )}
    </Screen>
  );
}
