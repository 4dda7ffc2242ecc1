import type { CrossRefResponse } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';
import {
  ActionBar,
  AppText,
  Banner,
  Button,
  Card,
  joinUnits,
  PageHeading,
  ProductRow,
  Screen,
  Section,
  SectionHeader,
  Stack,
  useScrollTargets,
} from '../../../components';
import type { LookupParams } from '../../../features/crossref/lookup/useLookupParams';
import { ScreenHeader } from '../../../features/header/ScreenHeader';
import { useProductNavigation } from '../../../features/product/useProductNavigation';
import { FIELD_NAMES } from '../facts/fieldNames';
import { RestoredAnswersBanner } from '../facts/RestoredAnswersBanner';
import {
  confirmTypedModel,
  findAnswerError,
  isNumberField,
  pickAnswer,
  type Question,
  readDraftAnswers,
  submitDraftAnswers,
} from './answers';
import { EnteredModelCard } from './EnteredModelCard';
import { NoneOfTheseButton } from './NoneOfTheseButton';
import { QuestionChoices } from './QuestionChoices';

interface QuestionsViewProps {
  lookupParams: LookupParams;
  response: CrossRefResponse;
  questions: readonly Question[];
}

/** Names the last open question, which can be scrolled out of view. */
function formatSubmitLabel([question, ...otherQuestions]: readonly Question[]): string {
  if (!question) return 'Show replacements';
  if (otherQuestions.length > 0) return `${otherQuestions.length + 1} left to answer`;
  return `1 left to answer: ${FIELD_NAMES[question.field].toLowerCase()}`;
}

function SoleQuestionHint({ question: { field, hint, conflict } }: { question: Question }): ReactElement {
  // Without a conflict, the first sentence of a longer hint is the title.
  const [, firstSentence, otherSentences = hint] = /^(.+?\.) (.+)$/.exec(hint) ?? [];
  return (
    <Stack gap="lg">
      <Banner
        tone="warning"
        title={conflict ? joinUnits(conflict) : firstSentence}
        message={conflict ? hint : otherSentences}
      />
      <SectionHeader title={field === 'model' ? 'Pick the one on the plate' : 'Your answer'} />
    </Stack>
  );
}

function QuestionHeading({ question: { prompt, hint, conflict } }: { question: Question }): ReactElement {
  return (
    <Stack gap="xs">
      <AppText headingLevel={2} variant="heading">
        {prompt}
      </AppText>
      {conflict ? (
        <Banner tone="warning" title={joinUnits(conflict)} message={hint} />
      ) : (
        <AppText variant="bodySmall">{hint}</AppText>
      )}
    </Stack>
  );
}

/** Asks every open question on one screen. Only the user's own earlier picks are preselected. */
export function QuestionsView({ lookupParams, response, questions }: QuestionsViewProps): ReactElement {
  const { params, setParams, isRestored, clearAnswers } = lookupParams;
  const { notices, originalPart } = response;
  const { openProduct } = useProductNavigation();
  const { screenProps, registerTarget, scrollToTarget } = useScrollTargets();
  const [showsErrors, setShowsErrors] = useState(false);
  const answers = readDraftAnswers(params);
  const soleQuestion = questions.length === 1 ? questions[0] : undefined;
  const isImmediate = soleQuestion !== undefined && !isNumberField(soleQuestion.field);
  const openQuestions = questions.filter((question) => findAnswerError(question, answers[question.field]));
  const asTypedChoice = questions.find(({ field }) => field === 'model')?.asTypedChoice;

  function changeAnswer({ field }: Question, value: string): void {
    const newParams = pickAnswer(params, questions, field, value);
    setParams(isImmediate ? submitDraftAnswers(newParams, questions) : newParams);
  }

  function submitAnswers(): void {
    Keyboard.dismiss();
    setShowsErrors(true);
    if (openQuestions[0]) scrollToTarget(openQuestions[0].field);
    else setParams(submitDraftAnswers(params, questions));
  }

  const asTypedButton = asTypedChoice && (
    <Button
      variant="outline"
      size="small"
      label={asTypedChoice.label}
      onPress={() => setParams(confirmTypedModel(params, questions, asTypedChoice))}
    />
  );
  const fallbackButton = (
    <NoneOfTheseButton params={params} label={asTypedChoice ? "I can't tell" : 'None of these'} />
  );
  const submitButton = (
    <Button
      variant={openQuestions.length > 0 ? 'tonal' : 'primary'}
      label={formatSubmitLabel(openQuestions)}
      onPress={submitAnswers}
    />
  );
  const footerButton = isImmediate ? (asTypedButton ?? fallbackButton) : submitButton;

  return (
    <Screen
      {...screenProps}
      width="form"
      header={<ScreenHeader title="Compressor Cross-Ref" />}
      footer={<ActionBar>{footerButton}</ActionBar>}
    >
      <PageHeading
        overline={soleQuestion ? 'One thing to check' : `${questions.length} things to check`}
        title={soleQuestion?.prompt ?? 'What does the unit say?'}
      />
      <EnteredModelCard params={params} setParams={setParams} response={response} questions={questions} />
      {isRestored && <RestoredAnswersBanner onClear={clearAnswers} />}
      {notices.map((notice) => (
        <Banner key={notice} message={notice} />
      ))}
      {originalPart && !response.sourceCompressor?.brand && (
        <Section title="This number in the catalog">
          <Card divided>
            <ProductRow product={originalPart} onPress={() => openProduct(originalPart)} />
          </Card>
        </Section>
      )}
      {questions.map((question) => (
        <View key={question.field} ref={registerTarget(question.field)}>
          <Stack>
            {soleQuestion ? (
              <SoleQuestionHint question={question} />
            ) : (
              <QuestionHeading question={question} />
            )}
            <QuestionChoices
              question={question}
              plateText={params.model ?? ''}
              isImmediate={isImmediate}
              value={answers[question.field]}
              error={showsErrors ? findAnswerError(question, answers[question.field]) : undefined}
              onChange={(value) => changeAnswer(question, value)}
            />
            {!isImmediate && question.field === 'model' && asTypedButton}
          </Stack>
        </View>
      ))}
      {footerButton !== fallbackButton && fallbackButton}
    </Screen>
  );
}
