import { isStoreClosed, type Store } from '@coilside/domain';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { ApiError } from '../../api/ApiError';
import { describeError } from '../../api/describeError';
import {
  ActionBar,
  AppText,
  Button,
  Card,
  FieldMessage,
  Icon,
  Row,
  Section,
  Stack,
  useBreakpoint,
  useCurrentMinute,
} from '../../components';
import { RADIUS } from '../../constants/theme';
import { useAuth } from '../../context/useAuth';
import { type CounterRequest, type QuestionInput, useAskCounter } from './useAskCounter';

export function describeReplyTime(store: Store, now: Date): string {
  return `${store.name} replies ${isStoreClosed(store, now) ? 'after it opens' : 'here in the app'}`;
}

function describeFailure(error: ApiError): string {
  if (error.code === 'store_unstaffed')
    return "That store doesn't take questions in the app. Call it, or ask another.";
  if (error.isOutcomeUnknown)
    return "We couldn't confirm that it was sent. Try again: it won't be sent twice.";
  return `Not sent. ${describeError(error).message}`;
}

/** Says what will be sent to whom, above the button that sends it. */
export function AskCounterPrompt({
  request,
  isMain = false,
}: {
  request: CounterRequest;
  isMain?: boolean;
}): ReactElement {
  const { store, photo, error, action } = request;
  const { canOrder } = useAuth();
  const { hasLargeText } = useBreakpoint();
  const now = useCurrentMinute();
  const storeText = store ? describeReplyTime(store, now) : 'You choose the store next';
  return (
    <Stack>
      <Row gap="md">
        {photo && !hasLargeText && (
          <Image
            alt="Attached photo"
            aria-label="Attached photo"
            source={{ uri: photo.uri }}
            style={styles.thumbnail}
          />
        )}
        {!photo && <Icon name="attach-file" color="textSecondary" />}
        <Stack flex gap="none">
          <AppText variant="bodyStrong">{photo ? 'Photo and specs attached' : 'Specs attached'}</AppText>
          <AppText variant="bodySmall">{canOrder ? storeText : 'Needs your customer account'}</AppText>
        </Stack>
      </Row>
      {error && <FieldMessage error={describeFailure(error)} />}
      <Button {...action} {...(!isMain && { variant: 'outline', size: 'small' })} />
    </Stack>
  );
}

/** The footer of a screen that has nothing better to offer. */
export function AskCounterBar(input: QuestionInput): ReactElement {
  const request = useAskCounter(input);
  return (
    <ActionBar>
      <AskCounterPrompt isMain request={request} />
      {request.storePicker}
    </ActionBar>
  );
}

export function AskCounterCard(input: QuestionInput): ReactElement {
  const request = useAskCounter(input);
  return (
    <Section title="Not sure?">
      <Card>
        <AskCounterPrompt request={request} />
      </Card>
      {request.storePicker}
    </Section>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 96, height: 64, borderRadius: RADIUS.inner } });
