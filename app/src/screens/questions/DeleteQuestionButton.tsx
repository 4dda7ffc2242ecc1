import type { CounterQuestion } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { describeError } from '../../api/describeError';
import { useWithdrawQuestionMutation } from '../../api/questions';
import { Button, ConfirmDialog } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function DeleteQuestionButton({ question }: { question: CounterQuestion }): ReactElement {
  const navigation = useAppNavigation();
  const mutation = useWithdrawQuestionMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteQuestion(): void {
    // A retry after a lost response finds the question already deleted.
    mutation.mutate(question.id, {
      onSettled: (_result, error) => (!error || error.status === 404) && navigation.goBack(),
    });
  }

  return (
    <>
      <Button variant="text" color="danger" label="Delete question" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title="Delete this question?"
        message={`It's removed for you and for ${question.store.name}, with any photo and answer.`}
        confirmLabel="Delete"
        loading={mutation.isPending}
        error={mutation.error ? describeError(mutation.error).message : undefined}
        onConfirm={deleteQuestion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
