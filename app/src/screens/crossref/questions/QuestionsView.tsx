import type { CrossRefQuestion, CrossRefResponse } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import {
  ActionBar,
  AppText,
  Banner,
  BottomSheet,
  Button,
  PageHeading,
  Row,
  Screen,
  SectionHeader,
  Stack,
} from '../../../components';
import { ScreenHeader } from '../../../features/header/ScreenHeader';
import type { CrossRefParams } from '../../../navigation/routes';
import { useCrossRefActions } from '../useCrossRefActions';
import { EnteredModelCard } from './EnteredModelCard';
import { QuestionChoices } from './QuestionChoices';

export type Answers = Pick<CrossRefParams, CrossRefQuestion['field']>;

interface QuestionsViewProps {
  params: CrossRefParams;
  response: CrossRefResponse;
  onAnswer: (answers: Answers) => void;
}

/** Names the last open question, which can be scrolled out of view. */
function formatSubmitLabel([question, ...otherQuestions]: readonly CrossRefQuestion[]): string {
  if (!question) return 'Show replacements';
  if (otherQuestions.length > 0) return `${otherQuestions.length + 1} left to answer`;
  return `1 left to answer: ${question.field === 'application' ? 'what it cools' : question.field}`;
}

/** Shows the first sentence of a longer `hint` as the title. */
function HintBanner({ hint }: { hint: string }): ReactElement {
  const [, title, message = hint] = /^(.+?\.) (.+)$/.exec(hint) ?? [];
  return <Banner tone="warning" title={title} message={message} />;
}

/** Asks every open question on one screen, with nothing preselected. */
export function QuestionsView({ params, response, onAnswer }: QuestionsViewProps): ReactElement {
  const { questions, sourceCompressor, notices } = response;
  const { editSearch, searchBySpecs, callStore } = useCrossRefActions(params);
  const [answers, setAnswers] = useState<Answers>({});
  const [isFallbackVisible, setIsFallbackVisible] = useState(false);
  const typedText = params.model ?? '';
  const soleQuestion = questions.length === 1 ? questions[0] : undefined;
  const openQuestions = questions.filter(({ field }) => answers[field] === undefined);

  function submitAnswers(pickedAnswers: Answers): void {
    const impliedAnswers = questions.map(
      ({ field, choices }) => choices.find(({ value }) => value === pickedAnswers[field])?.answers,
    );
    onAnswer(Object.assign({}, ...impliedAnswers, pickedAnswers));
  }

  const fallbackAction = { label: 'None of these', onPress: () => setIsFallbackVisible(true) };
  const footer = (
    <ActionBar>
      {soleQuestion ? (
        <Row>
          <Button flex variant="outline" size="small" {...fallbackAction} />
          <Button
            flex
            variant="outline"
            size="small"
            label={searchBySpecs.label}
            onPress={searchBySpecs.onPress}
          />
        </Row>
      ) : (
        <Button
          label={formatSubmitLabel(openQuestions)}
          disabled={openQuestions.length > 0}
          onPress={() => submitAnswers(answers)}
        />
      )}
    </ActionBar>
  );

  return (
    <Screen width="form" header={<ScreenHeader title="Compressor Cross-Ref" />} footer={footer}>
      <PageHeading
        overline={soleQuestion ? 'One thing to check' : `${questions.length} things to check`}
        title={soleQuestion?.prompt ?? 'What does the unit say?'}
      />
      <EnteredModelCard
        typedText={typedText}
        candidates={questions.find(({ field }) => field === 'model')?.options ?? []}
        source={sourceCompressor}
        editAction={editSearch}
      />
      {notices.map((notice) => (
        <Banner key={notice} message={notice} />
      ))}
      {soleQuestion && <HintBanner hint={soleQuestion.hint} />}
      {questions.map((question) => (
        <Stack key={question.field}>
          {soleQuestion ? (
            <SectionHeader title={question.field === 'model' ? 'Pick the one on the plate' : 'Pick one'} />
          ) : (
            <Stack gap="xxs">
              <AppText headingLevel={2} variant="heading">
                {question.prompt}
              </AppText>
              <AppText variant="bodySmall">{question.hint}</AppText>
            </Stack>
          )}
          <QuestionChoices
            question={question}
            typedText={typedText}
            isImmediate={!!soleQuestion}
            value={answers[question.field]}
            onChange={(value) =>
              (soleQuestion ? submitAnswers : setAnswers)({ ...answers, [question.field]: value })
            }
          />
        </Stack>
      ))}
      {!soleQuestion && <Button variant="outline" size="small" {...fallbackAction} />}
      <BottomSheet
        visible={isFallbackVisible}
        title="None of these?"
        onClose={() => setIsFallbackVisible(false)}
      >
        <AppText color="textSupporting">
          Don&apos;t guess. Check the number again, go by the unit&apos;s data plate, or ask the counter.
        </AppText>
        {[editSearch, searchBySpecs, callStore].map((action) => (
          <Button
            key={action.label}
            {...action}
            variant="outline"
            onPress={() => {
              setIsFallbackVisible(false);
              action.onPress();
            }}
          />
        ))}
      </BottomSheet>
    </Screen>
  );
}
