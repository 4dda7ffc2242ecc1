import { type ReactElement, useState } from 'react';
import { AppText, BottomSheet, Button } from '../../../components';
import { AskCounterPrompt } from '../../../features/questions/AskCounter';
import { useAskCounter } from '../../../features/questions/useAskCounter';
import type { CrossRefParams } from '../../../navigation/routes';
import { useContactStore, useCrossRefActions } from '../useCrossRefActions';
import { submitDraftAnswers } from './answers';

/** Offers the ways on for a user who cannot answer a question. */
export function NoneOfTheseButton({
  params,
  label,
}: {
  params: CrossRefParams;
  label: string;
}): ReactElement {
  const { editSearch, searchBySpecs } = useCrossRefActions(params);
  const { callStore } = useContactStore();
  const counterRequest = useAskCounter({ params: submitDraftAnswers(params, []) });
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Button variant="outline" size="small" label={label} onPress={() => setIsSheetVisible(true)} />
      <BottomSheet
        visible={isSheetVisible && !counterRequest.isPickingStore}
        title="Don't guess"
        onClose={() => setIsSheetVisible(false)}
      >
        <AppText color="textSupporting">
          Check the number again, go by the unit&apos;s data plate, or ask the counter.
        </AppText>
        {[editSearch, searchBySpecs, callStore].map((action) => (
          <Button
            key={action.label}
            {...action}
            variant="outline"
            onPress={() => {
              setIsSheetVisible(false);
              action.onPress();
            }}
          />
        ))}
        <AskCounterPrompt request={counterRequest} />
      </BottomSheet>
      {counterRequest.storePicker}
    </>
  );
}
