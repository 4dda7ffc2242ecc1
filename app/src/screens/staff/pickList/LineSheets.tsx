import { getCalendarDate, getReservedQty, pickLineSchema } from '@coilside/domain';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { compact, mapValues, range } from 'es-toolkit';
import type { ReactElement } from 'react';
import {
  useClearShortageMutation,
  useExpectedDateMutation,
  useShortNoteMutation,
} from '../../../api/staffOrders';
import {
  type Action,
  BottomSheet,
  Button,
  Card,
  ListRow,
  type Option,
  OptionSheet,
  useCurrentMinute,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { OrderTextSheet } from '../OrderTextSheet';
import { setPickDraft } from '../pickDrafts';
import { useFailureToast } from '../useFailureToast';
import { SubstituteSheet } from './SubstituteSheet';
import type { LineProps } from './usePickLine';

export type LineSheetName = 'menu' | 'note' | 'date' | 'substitute';

interface LineSheetsProps extends LineProps {
  draftQty: number | undefined;
  sheetName: LineSheetName | null;
  onChangeSheet: (name: LineSheetName | null) => void;
}

const OFFERED_DAY_COUNT = 120;
const NOTE_FIELD = {
  label: 'Note to the customer',
  schema: pickLineSchema.shape.note.unwrap(),
  suggestions: ['None on the shelf', 'Damaged in the box', 'More due tomorrow'],
};

function MenuSheet({ order, line, onChangeSheet }: LineSheetsProps): ReactElement {
  const { productId, partNo, qty, backorderedQty, shortNote, substitute, lookup } = line;
  const navigation = useAppNavigation();
  const showFailure = useFailureToast(order.number);
  const { mutateAsync: clearShortage } = useClearShortageMutation(productId);
  const reservedQty = getReservedQty(line);
  const actions: (Action | false | null | undefined)[] = [
    reservedQty > 0 && {
      icon: 'remove-shopping-cart',
      label: 'Mark short',
      onPress: () => setPickDraft(order, line, reservedQty - 1),
    },
    {
      icon: 'swap-horiz',
      label: substitute ? 'Offer another substitute' : 'Offer a substitute',
      onPress: () => onChangeSheet('substitute'),
    },
    backorderedQty > 0 && {
      icon: 'event',
      label: 'Set the expected date',
      onPress: () => onChangeSheet('date'),
    },
    backorderedQty > 0 && {
      icon: 'move-to-inbox',
      label: 'I have the rest in hand',
      onPress: () => setPickDraft(order, line, qty),
    },
    (backorderedQty > 0 || shortNote !== null) && {
      icon: 'notes',
      label: shortNote === null ? 'Add a note' : 'Edit note',
      onPress: () => onChangeSheet('note'),
    },
    order.shelfStock[productId]?.hasShortage && {
      icon: 'task-alt',
      label: 'Clear the shortage: the count is right',
      onPress: () => void clearShortage().catch(showFailure),
    },
    lookup && {
      icon: 'compare-arrows',
      label: "Open the customer's lookup",
      onPress: () => navigation.push('CrossRefResults', mapValues(lookup, String)),
    },
  ];
  return (
    <BottomSheet visible title={partNo} onClose={() => onChangeSheet(null)}>
      <Card divided>
        {compact(actions).map(({ icon, label, onPress }) => (
          <ListRow
            key={label}
            icon={icon}
            title={label}
            chevron={false}
            onPress={() => {
              onChangeSheet(null);
              onPress();
            }}
          />
        ))}
      </Card>
    </BottomSheet>
  );
}

function NoteSheet({ order, line, draftQty, sheetName, onChangeSheet }: LineSheetsProps): ReactElement {
  const mutation = useShortNoteMutation({ id: order.id, productId: line.productId }, draftQty);
  const closeSheet = (): void => onChangeSheet(null);
  return (
    <OrderTextSheet
      visible={sheetName === 'note'}
      orderNumber={order.number}
      title={`Short on ${line.partNo}`}
      description={`${order.customerName ?? 'The customer'} gets ${draftQty ?? getReservedQty(line)} of ${line.qty}. Say why, or when the rest can come.`}
      field={{ ...NOTE_FIELD, value: line.shortNote }}
      submitButton={{ label: draftQty === undefined ? 'Send note' : 'Confirm and send' }}
      secondaryButton={
        line.shortNote !== null &&
        draftQty === undefined && (
          <Button
            variant="outline"
            label="Remove note"
            disabled={mutation.isPending}
            onPress={() => mutation.mutate('', { onSuccess: closeSheet })}
          />
        )
      }
      mutation={mutation}
      onClose={closeSheet}
    />
  );
}

function listDateOptions(today: string): Option<string | null>[] {
  return range(OFFERED_DAY_COUNT).map((dayOffset) => {
    const date = addDays(parseISO(today), dayOffset);
    return {
      value: getCalendarDate(date),
      label: `${['Today', 'Tomorrow'][dayOffset] ?? format(date, 'EEEE')}, ${format(date, 'MMM d')}`,
      keywords: [format(date, 'M/d'), format(date, 'MMMM d')],
    };
  });
}

function DateSheet({ order, line, onChangeSheet }: LineSheetsProps): ReactElement {
  const mutation = useExpectedDateMutation({ id: order.id, productId: line.productId });
  const showFailure = useFailureToast(order.number);
  const today = getCalendarDate(useCurrentMinute(), order.store.timeZone);
  return (
    <OptionSheet
      visible
      searchable
      label="Expected date"
      hint={`${order.customerName ?? 'The customer'} is told the date.`}
      options={[{ value: null, label: 'No date yet' }, ...listDateOptions(today)]}
      value={line.expectedDate}
      onChange={(expectedDate) => void mutation.mutateAsync(expectedDate).catch(showFailure)}
      onClose={() => onChangeSheet(null)}
    />
  );
}

/** The menu of a line, and the sheets that it leads to. */
export function LineSheets(props: LineSheetsProps): ReactElement {
  const { order, line, sheetName, onChangeSheet } = props;
  return (
    <>
      {sheetName === 'menu' && <MenuSheet {...props} />}
      {sheetName === 'date' && <DateSheet {...props} />}
      {sheetName === 'substitute' && (
        <SubstituteSheet order={order} line={line} onClose={() => onChangeSheet(null)} />
      )}
      <NoteSheet {...props} />
    </>
  );
}
