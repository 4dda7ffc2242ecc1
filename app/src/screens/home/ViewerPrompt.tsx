import type { ReactElement } from 'react';
import { useStoreById } from '../../api/stores';
import { Banner } from '../../components';
import { useAuth } from '../../context/useAuth';
import { usePendingApproval } from '../../features/account/usePendingApproval';
import { openTab, useAppNavigation } from '../../navigation/useAppNavigation';

/** Leads staff to the queue, and anyone without an approved account to their next sign-in step. */
export function ViewerPrompt(): ReactElement | null {
  const navigation = useAppNavigation();
  const { user, isStaff, canOrder } = useAuth();
  const approval = usePendingApproval();
  const staffStore = useStoreById(user?.staffStoreId);
  const openSignIn = (): void => navigation.navigate('SignIn');

  if (isStaff) {
    return (
      <Banner
        tone="highlight"
        icon="receipt-long"
        title="Open the staff queue"
        message={`Curbside orders for ${staffStore?.name ?? 'your store'}`}
        onPress={() => openTab(navigation, 'Orders')}
      />
    );
  }
  if (canOrder) return null;
  if (user?.accountStatus === 'pending') {
    return (
      <Banner
        tone="warning"
        icon="hourglass-top"
        title={approval.title}
        message={`They confirm you on account ${user.customerAccountNo}`}
        onPress={openSignIn}
      />
    );
  }
  return (
    <Banner
      tone="highlight"
      icon={user ? 'business' : 'login'}
      title={user ? 'Add your customer account' : 'Sign in'}
      message="For prices, stock and warranty"
      onPress={openSignIn}
    />
  );
}
