import { markLineShortSchema, type Order, type OrderLine } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { useShortNoteMutation } from '../../../api/staffOrders';
import { Button } from '../../../components';
import { CustomerMessageSheet } from './CustomerMessageSheet';

const NOTE_FIELD = {
  label: 'Note to the customer',
  schema: markLineShortSchema.shape.note,
  suggestions: ['None on the shelf', 'More due tomorrow', 'Call us for a substitute'],
};

export function ShortNoteButton({ order, line }: { order: Order; line: OrderLine }): ReactElement {
  const mutation = useShortNoteMutation(order.id, line.productId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  const isShort = line.shortNote !== null;
  const label = isShort ? 'Edit note' : 'Mark short';
  return (
    <>
      <Button
        variant="text"
        color="textSupporting"
        label={label}
        aria-label={`${label}: ${line.partNo}`}
        onPress={() => setIsSheetVisible(true)}
      />
      <CustomerMessageSheet
        visible={isSheetVisible}
        orderNumber={order.number}
        title={`Short on ${line.partNo}`}
        description={`${order.customerName ?? 'The customer'} ordered ${line.qty}. Say how many you have and when the rest can come.`}
        field={{ ...NOTE_FIELD, value: line.shortNote }}
        submitButton={{ label: 'Send note' }}
        secondaryButton={
          isShort && (
            <Button
              variant="outline"
              label="No longer short"
              disabled={mutation.isPending}
              onPress={() => mutation.mutate(null, { onSuccess: closeSheet })}
            />
          )
        }
        mutation={mutation}
        onClose={closeSheet}
      />
    </>
  );
}
