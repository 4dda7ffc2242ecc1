import { arrivalDetailsSchema, type ArrivalStatus, type Order } from '@coilside/domain';
import { useState } from 'react';
import type { ApiError } from '../../../api/ApiError';
import { useReportArrivalMutation } from '../../../api/orders';
import { useServices } from '../../../context/RuntimeContext';
import { setVehicle, useVehicleStore } from '../../../state/vehicle';

export interface ArrivalReport {
  etaMinutes: number | null;
  vehicle: string;
  vehicleError: string | undefined;
  isSending: boolean;
  error: ApiError | null;
  /** Before departure a repeated value clears the estimate; on the way, the store gets the new one at once. */
  selectEta(etaMinutes: number): void;
  setVehicle(vehicle: string): void;
  send(status: ArrivalStatus): void;
  retry(): void;
}

/** `order` is undefined while it loads and after the session expires; the input survives both. */
export function useArrivalReport(orderId: string, order: Order | undefined): ArrivalReport {
  const { haptics } = useServices();
  const mutation = useReportArrivalMutation(orderId);
  const [plannedEtaMinutes, setPlannedEtaMinutes] = useState<number | null>(null);
  const [previousOnTheWayAt, setPreviousOnTheWayAt] = useState(order?.onTheWayAt);
  const vehicle = useVehicleStore((state) => state.vehicle) ?? order?.vehicle ?? '';
  const vehicleError = arrivalDetailsSchema.safeParse({ vehicle }).error?.issues[0]?.message;

  function sendReport(status: ArrivalStatus, etaMinutes: number | null): void {
    if (mutation.isPending || vehicleError) return;
    setPreviousOnTheWayAt(order?.onTheWayAt);
    mutation.mutate(
      { status, etaMinutes, vehicle },
      { onSettled: (_order, error) => haptics.playFeedback(error ? 'error' : 'success') },
    );
  }

  return {
    etaMinutes: order?.onTheWayAt ? order.etaMinutes : plannedEtaMinutes,
    vehicle,
    vehicleError,
    isSending: mutation.isPending,
    // A later `onTheWayAt` proves that the report arrived and only its response was lost.
    error: order?.onTheWayAt === previousOnTheWayAt ? mutation.error : null,
    setVehicle,
    selectEta(etaMinutes) {
      if (order?.onTheWayAt) sendReport('on_the_way', etaMinutes);
      else setPlannedEtaMinutes(etaMinutes === plannedEtaMinutes ? null : etaMinutes);
    },
    send: (status) => sendReport(status, plannedEtaMinutes),
    retry: () =>
      mutation.variables && sendReport(mutation.variables.status, mutation.variables.etaMinutes ?? null),
  };
}
