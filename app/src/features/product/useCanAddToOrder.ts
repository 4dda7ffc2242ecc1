import { useAuth } from '../../context/useAuth';

/** A guest may fill the cart and sign in at submit. Staff order only with a customer account. */
export function useCanAddToOrder(): boolean {
  const { isStaff, canOrder } = useAuth();
  return canOrder || !isStaff;
}
