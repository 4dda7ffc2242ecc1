import type { ApiError } from '../../api/ApiError';
import { useToast } from '../../components';
import { describeOrderFailure } from './describeOrderFailure';

/** Returns a rejection handler for `mutateAsync`. `mutate` would drop the error once its control has unmounted. */
export function useFailureToast(orderNumber: string): (error: ApiError) => void {
  const { showToast } = useToast();
  return (error) => showToast({ tone: 'danger', message: describeOrderFailure(error, orderNumber) });
}
