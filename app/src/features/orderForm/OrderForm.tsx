import {
  acceptShortages,
  calculateQuoteTotals,
  canEditOrder,
  type Order,
  type OrderDetails,
  type OrderInput,
  type Store,
} from '@coilside/domain';
import { memo, type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { parseOrderConflict } from '../../api/orders';
import {
  ActionBar,
  AppText,
  ControlRow,
  OfflineBanner,
  PaymentNote,
  Screen,
  Stack,
  SubtotalText,
  useStableCallback,
} from '../../components';
import { useArePricesHidden } from '../../context/PricesHiddenContext';
import { useAuth } from '../../context/useAuth';
import { selectIsSessionExpired, useSessionStore } from '../../state/session';
import { ScreenHeader } from '../header/ScreenHeader';
import { useIsOnline } from '../query/useIsOnline';
import { usePullToRefresh } from '../query/usePullToRefresh';
import { ContactFields, useContactForm } from './ContactFields';
import { NoteField, PoNameField } from './CounterFields';
import { LineList } from './LineList';
import { PickupStoreCard, PickupStoreSheet } from './PickupStore';
import { QuoteNotices } from './QuoteNotices';
import { PriceChangeSheet, ShortageSheet } from './RefusalSheets';
import { SendErrorBanner } from './SendErrorBanner';
import { useLineActions } from './useLineActions';
import { useOrderQuote } from './useOrderQuote';
import { type OrderSender, type SendHandlers, useOrderSender } from './useOrderSender';

interface OrderFormProps extends SendHandlers {
  title: string;
  input: OrderInput;
  onChange: (update: (input: OrderInput) => Partial<OrderInput>) => void;
  /** The saved order that `input` edits; absent for the cart. */
  order?: Order;
  /** An earlier request, such as one before a restart, may have reached the store. */
  isUnconfirmed?: boolean;
  /** Shown above the store. */
  notice?: ReactNode;
  renderMainAction: (sender: OrderSender) => ReactNode;
  /** Shown after the fields. */
  children?: ReactNode;
}

interface FormHeaderProps extends Pick<OrderSender, 'pendingOptions'> {
  title: string;
  onSaveDraft: (() => void) | undefined;
}

/** Memoized, since the form renders on every key in the PO or the note. */
const FormHeader = memo(function FormHeader({
  title,
  pendingOptions,
  onSaveDraft,
}: FormHeaderProps): ReactElement {
  const label = pendingOptions?.submit === false ? 'Saving…' : 'Save draft';
  const actions = onSaveDraft && [{ label, disabled: pendingOptions !== undefined, onPress: onSaveDraft }];
  return <ScreenHeader showPriceToggle title={title} actions={actions} />;
});

/** The screen on which the cart, a draft or a submitted order is edited and sent. */
export function OrderForm(props: OrderFormProps): ReactElement {
  const { title, input, onChange, order, isUnconfirmed, notice, renderMainAction, children, ...handlers } =
    props;
  const { user, canOrder } = useAuth();
  // The PO and note are kept for their author's return; the next person at the device must not read them.
  const isSessionExpired = useSessionStore(selectIsSessionExpired);
  const isOnline = useIsOnline();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openPicker = useStableCallback(() => setIsPickerVisible(true));
  const quote = useOrderQuote(input, order);
  const quotedTotals = useMemo(() => calculateQuoteTotals(quote.lines), [quote.lines]);
  const totals = useArePricesHidden() ? undefined : quotedTotals;
  const lineActions = useLineActions(input.lines, (update) =>
    onChange(({ lines }) => ({ lines: update(lines) })),
  );
  const changeDetails = useStableCallback((changes: Partial<OrderDetails>) => onChange(() => changes));
  const isUnsubmitted = !order || order.state === 'draft';
  const firstOrderForm = useContactForm();
  const contactForm = isUnsubmitted ? firstOrderForm : null;
  const sender = useOrderSender({
    ...handlers,
    details: input,
    quote,
    contactForm,
    onStoreMissing: openPicker,
  });
  const isSending = sender.pendingOptions !== undefined;
  const conflict = parseOrderConflict(sender.error);
  const isOffline = !isOnline || quote.query.error?.isUnreachable;
  const saveDraft = useStableCallback(() => sender.sendOrder({ submit: false }));

  function selectStore(store: Store): void {
    if (sender.error) sender.clearError();
    onChange(() => ({ storeId: store.id }));
  }

  return (
    <Screen
      width="form"
      {...usePullToRefresh(quote.query.refetch)}
      header={
        <FormHeader
          title={title}
          pendingOptions={sender.pendingOptions}
          onSaveDraft={canOrder && isUnsubmitted ? saveDraft : undefined}
        />
      }
      footer={
        <ActionBar>
          <SendErrorBanner
            error={sender.error}
            isUnconfirmed={isUnconfirmed || sender.hasLostResponse}
            getPartNo={(id) => input.lines.find(({ product }) => product.id === id)?.product.partNo}
            onRetry={() => sender.resendOrder()}
          />
          <ControlRow gap="md">
            <Stack flex>
              {!isSessionExpired && <PoNameField value={input.poName} onChange={changeDetails} />}
            </Stack>
            {totals && (
              <Stack gap="none" align="flex-end">
                <SubtotalText variant="title" totals={totals} />
                <AppText variant="bodySmall">Before tax</AppText>
              </Stack>
            )}
          </ControlRow>
          {renderMainAction(sender)}
        </ActionBar>
      }
    >
      {notice}
      {isOffline && !sender.error && quote.nearby.query.data && (
        <OfflineBanner
          message="Stock and prices may have changed. Ordering needs a connection."
          retrying={quote.query.isFetching}
          onRetry={() => void quote.query.refetch()}
        />
      )}
      <PickupStoreCard quote={quote} onChange={openPicker} />
      <QuoteNotices quote={quote} onSelectStore={selectStore} />
      {contactForm && <ContactFields form={contactForm} />}
      <LineList
        lines={quote.lines}
        store={quote.store}
        stores={quote.nearby.stores}
        isCached={quote.isCached}
        isCheckingStock={quote.query.isFetching}
        disabled={isSending || (order !== undefined && !canEditOrder(order.state))}
        actions={lineActions}
      />
      {!isSessionExpired && <NoteField value={input.note} onChange={changeDetails} />}
      <PaymentNote accountNo={isUnsubmitted ? user?.customerAccountNo : order.accountNo} totals={totals} />
      {children}
      {isPickerVisible && (
        <PickupStoreSheet quote={quote} onSelect={selectStore} onClose={() => setIsPickerVisible(false)} />
      )}
      {(conflict?.code === 'insufficient_stock' || conflict?.code === 'product_discontinued') && (
        <ShortageSheet
          quote={quote}
          shortages={conflict.lines}
          isDiscontinued={conflict.code === 'product_discontinued'}
          onSelectStore={selectStore}
          onReplaceProduct={lineActions.replaceProduct}
          onAccept={() => sender.resendOrder(acceptShortages(conflict.lines))}
          onClose={sender.clearError}
        />
      )}
      {conflict?.code === 'price_changed' && (
        <PriceChangeSheet
          quote={quote}
          priceChanges={conflict.lines}
          onAccept={() => sender.resendOrder({ acceptedPrices: conflict.lines })}
          onClose={sender.clearError}
        />
      )}
    </Screen>
  );
}
