import { getReservedQty } from '@coilside/domain';
import type { ReactElement } from 'react';
import { AppText, Button, type ButtonProps } from '../../../components';
import { LinePanel } from './LinePanel';
import { type LineProps, usePickLine } from './usePickLine';

interface DraftProps extends LineProps {
  pickedQty: number;
}

export function ConfirmPickButton({
  order,
  line,
  pickedQty,
  ...buttonProps
}: DraftProps & Omit<ButtonProps, 'onPress'>): ReactElement {
  const { sendPick, isSending, dialog } = usePickLine({ order, line });
  return (
    <>
      <Button {...buttonProps} loading={isSending} onPress={() => sendPick({ pickedQty })} />
      {dialog}
    </>
  );
}

/** Says what confirming `pickedQty` does, and confirms it. */
export function PickDraftPanel({
  onAddNote,
  ...draft
}: DraftProps & { onAddNote: () => void }): ReactElement {
  const { order, line, pickedQty } = draft;
  const shortQty = getReservedQty(line) - pickedQty;
  return (
    <LinePanel
      tone="warning"
      buttons={
        <>
          {shortQty > 0 && (
            <Button variant="text" color="textHeading" label="Add a note" onPress={onAddNote} />
          )}
          <ConfirmPickButton
            {...draft}
            variant="filled"
            size="small"
            label={`Confirm ${pickedQty} of ${line.qty}`}
          />
        </>
      }
    >
      <AppText variant="bodyStrong" color="warning">
        {shortQty > 0 && `${shortQty} short. `}Not saved yet
      </AppText>
      {shortQty > 0 && (
        <AppText variant="bodySmall" color="warning">
          Once you confirm, {order.customerName ?? 'the customer'} is told and we stop promising this part.
        </AppText>
      )}
    </LinePanel>
  );
}
