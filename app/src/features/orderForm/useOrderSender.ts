import {
  type AcceptedPrice,
  buildLineRequests,
  type ContactDetails,
  type CreateOrderRequest,
  type Order,
  type OrderDetails,
  orderDetailsSchema,
} from '@coilside/domain';
import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ApiError } from '../../api/ApiError';
import { parseOrderConflict } from '../../api/orders';
import { useToast } from '../../components';
import { useArePricesHidden } from '../../context/PricesHiddenContext';
import { useRuntime } from '../../context/RuntimeContext';
import type { CartWriteError } from '../../state/cartRequest';
import { usePushRegistration } from '../notifications/usePushRegistration';
import type { ContactForm } from './ContactFields';
import type { OrderQuote } from './useOrderQuote';

export const SEND_ORDER_KEY = ['sendOrder'];

/** What the user asked for, and what they accepted after a refusal. */
interface SendOptions extends Pick<CreateOrderRequest, 'submit' | 'acceptedBackorders'> {
  acceptedPrices?: readonly AcceptedPrice[];
}

interface SendVariables {
  options: SendOptions;
  request: CreateOrderRequest;
  contact?: ContactDetails;
}

export interface SendHandlers {
  sendRequest: (request: CreateOrderRequest) => Promise<Order>;
  /** `order` comes from an earlier request if that one's response was lost. */
  onSent: (order: Order, request: CreateOrderRequest) => void;
}

interface SenderOptions extends SendHandlers {
  details: OrderDetails;
  quote: OrderQuote;
  contactForm: ContactForm | null;
  onStoreMissing: () => void;
}

export interface OrderSender {
  /** Validates the form and sends it as it is now. */
  sendOrder(options: SendOptions): void;
  /** Sends again with the last options and prices, extended by `options`. */
  resendOrder(options?: Partial<SendOptions>): void;
  /** The options of the request in flight. */
  pendingOptions: SendOptions | undefined;
  error: ApiError | CartWriteError | null;
  /** A request from this form got no answer, so the store may have it whatever a later request reports. */
  hasLostResponse: boolean;
  clearError(): void;
}

export function useOrderSender(senderOptions: SenderOptions): OrderSender {
  const { details, quote, contactForm, sendRequest, onSent, onStoreMissing } = senderOptions;
  const { profile, queryClient, services } = useRuntime();
  const { showToast, hideToast } = useToast();
  const arePricesHidden = useArePricesHidden();
  const registerPush = usePushRegistration();
  const [hasLostResponse, setHasLostResponse] = useState(false);
  const mutation = useMutation<Order, ApiError | CartWriteError, SendVariables>({
    mutationKey: SEND_ORDER_KEY,
    async mutationFn({ request, contact }) {
      // The store's notification of a new order carries the name, so that is saved first.
      if (contact) await profile.updateUser({ name: contact.name, phone: contact.phone || undefined });
      return sendRequest(request);
    },
    onSuccess(order, { request }) {
      services.haptics.playFeedback('success');
      setHasLostResponse(false);
      onSent(order, request);
    },
    onError(error) {
      services.haptics.playFeedback('error');
      if (error instanceof ApiError && error.isOutcomeUnknown) setHasLostResponse(true);
      const conflict = parseOrderConflict(error);
      if (conflict?.code === 'curbside_unavailable') void quote.nearby.query.refetch();
      else if (conflict) void quote.query.refetch();
    },
  });

  async function requestPushPermissionOnce(): Promise<void> {
    if ((await services.pushChannel.getPermission()) === 'undetermined') await registerPush();
  }

  function sendOrder(options: SendOptions): void {
    const { store, canChangeStore, lines } = quote;
    const { acceptedPrices = [], ...flags } = options;
    if (!store || (canChangeStore && !store.curbsideEnabled)) return onStoreMissing();
    const { data: validDetails } = orderDetailsSchema.safeParse(details);
    if (!validDetails) return showToast({ tone: 'danger', message: 'Check the PO and the note.' });
    // While prices are hidden, a changed one is unseen. Expecting the old one makes the server ask for consent.
    const lastSeenPrices = lines
      .filter((line) => arePricesHidden && line.hasPriceChanged)
      .map(({ product }) => ({ productId: product.id, unitPriceCents: product.priceCents }));
    const lineRequests = buildLineRequests(lines, [...acceptedPrices, ...lastSeenPrices]);
    const request = { ...validDetails, ...flags, storeId: store.id, lines: lineRequests };

    function startRequest(contact?: ContactDetails): void {
      if (queryClient.isMutating({ mutationKey: SEND_ORDER_KEY })) return;
      // A pending Undo would otherwise change the lines after they are sent.
      hideToast();
      Keyboard.dismiss();
      mutation.mutate({ options, request, contact });
      // Browsers show the prompt only during a tap, so it does not wait for the response.
      if (options.submit) requestPushPermissionOnce().catch(noop);
    }

    if (contactForm && (options.submit || contactForm.formState.isDirty))
      void contactForm.handleSubmit(startRequest)();
    else startRequest();
  }

  function resendOrder({ acceptedPrices = [], ...flags }: Partial<SendOptions> = {}): void {
    if (!mutation.variables) return;
    const { options, request } = mutation.variables;
    // The prices of the first try are sent again. If one rose from $14.80 to $16 while "Order anyway" covered
    // the form, the server then refuses, and the user sees the new price.
    const sentPrices = request.lines.map(({ productId, expectedUnitPriceCents }) => ({
      productId,
      unitPriceCents: expectedUnitPriceCents,
    }));
    sendOrder({ ...options, ...flags, acceptedPrices: [...acceptedPrices, ...sentPrices] });
  }

  return {
    sendOrder,
    resendOrder,
    pendingOptions: mutation.isPending ? mutation.variables.options : undefined,
    error: mutation.error,
    hasLostResponse,
    clearError: mutation.reset,
  };
}
