import { type ReactElement, useState } from 'react';
import { AppText, BottomSheet, Button } from '../../../components';
import type { CrossRefParams } from '../../../navigation/routes';
import { useContactStore, useCrossRefActions } from '../useCrossRefActions';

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
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Button variant="outline" size="small" label={label} onPress={() => setIsSheetVisible(true)} />
      <BottomSheet visible={isSheetVisible} title="Don't guess" onClose={() => setIsSheetVisible(false)}>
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
      </BottomSheet>
    </>
  );
}
