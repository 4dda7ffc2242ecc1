import {
  convertToOrderInput,
  describeOrderChanges,
  hasUnsavedInput,
  type Order,
  type OrderInput,
  rebaseOrderInput,
} from '@coilside/domain';
import { useState } from 'react';

export interface OrderEdit {
  /** The version that `input` is based on. */
  order: Order;
  input: OrderInput;
  /** `order` is submitted with all of `input`, or cancelled. A refetch after a lost response also sets it. */
  isComplete: boolean;
  /** What was changed elsewhere during this edit. */
  externalChanges: string[];
}

function startEdit(order: Order): OrderEdit {
  return {
    order,
    input: convertToOrderInput(order),
    isComplete: order.state === 'cancelled',
    externalChanges: [],
  };
}

/** Moves `edit` onto `order`, a newer version, which comes from this user's own save or from a change elsewhere. */
function rebaseEdit(edit: OrderEdit, order: Order): OrderEdit {
  const isSaved = !hasUnsavedInput(edit.input, order);
  // The input differed from the old version and equals the new one, so the new one is its save.
  const isOwnSave = isSaved && hasUnsavedInput(edit.input, edit.order);
  // A draft is done once it is submitted with this input; an order that was already submitted, once it is saved.
  const isSent = order.state !== 'draft' && (edit.order.state === 'draft' ? isSaved : isOwnSave);
  return {
    order,
    isComplete: edit.isComplete || isSent || order.state === 'cancelled',
    input: isOwnSave ? convertToOrderInput(order) : rebaseOrderInput(edit.input, edit.order, order),
    externalChanges: isOwnSave ? [] : [...edit.externalChanges, ...describeOrderChanges(edit.order, order)],
  };
}

/** Holds the user's input across new versions of `order`, and while an expired session leaves it undefined. */
export function useOrderEdit(order: Order | undefined): {
  edit: OrderEdit | undefined;
  updateInput: (update: (input: OrderInput) => Partial<OrderInput>) => void;
  /** Records `savedOrder` as the result of the user's own request. */
  markSaved: (savedOrder: Order) => void;
} {
  const [edit, setEdit] = useState<OrderEdit>();
  if (order && !edit) setEdit(startEdit(order));
  if (order && edit && order.version > edit.order.version) setEdit(rebaseEdit(edit, order));
  return {
    edit: order && edit,
    updateInput: (update) =>
      setEdit((current) => current && { ...current, input: { ...current.input, ...update(current.input) } }),
    markSaved: (savedOrder) =>
      setEdit((current) => current && { ...rebaseEdit(current, savedOrder), externalChanges: [] }),
  };
}
