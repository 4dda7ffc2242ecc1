import { useDistributorQuery } from '../../api/distributor';
import type { Action, IconName } from '../../components';
import { useExternalActions } from '../stores/useExternalActions';

/** Returns the support and privacy links that a manager has set. */
export function useDistributorLinks(): (Action & { icon: IconName })[] {
  const { supportUrl, privacyUrl } = useDistributorQuery().data ?? {};
  const { openUrl } = useExternalActions();
  const links = [
    { label: 'Support', icon: 'help-outline', url: supportUrl },
    { label: 'Privacy policy', icon: 'lock-outline', url: privacyUrl },
  ] as const;
  return links.flatMap(({ url, ...link }) => (url ? { ...link, onPress: () => openUrl(url) } : []));
}
