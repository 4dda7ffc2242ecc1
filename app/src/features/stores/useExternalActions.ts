import { formatStoreAddress, type Store } from '@coilside/domain';
import { useToast } from '../../components';
import { useServices } from '../../context/RuntimeContext';

interface ExternalActions {
  callPhone(phone: string): void;
  openDirections(store: Pick<Store, 'street' | 'city' | 'state' | 'zip'>): void;
  openUrl(url: string): void;
  copyText(text: string): void;
  shareText(content: { title: string; text: string }): void;
}

/** Returns the actions that hand off to another app. Each reports its failure in a toast. */
export function useExternalActions(): ExternalActions {
  const { links, clipboard, sharing } = useServices();
  const { showToast } = useToast();
  const showFailure = (message: string): void => showToast({ tone: 'danger', message });
  const showCopied = (): void => showToast({ message: 'Copied' });
  return {
    callPhone(phone) {
      links.callPhone(phone).catch(() => showFailure(`This device can't make calls. Dial ${phone}.`));
    },
    openDirections(store) {
      const address = formatStoreAddress(store);
      links
        .openDirections(address)
        .catch(() => showFailure(`No maps app opened. The address is ${address}.`));
    },
    openUrl(url) {
      links.openUrl(url).catch(() => showFailure(`This device can't open ${url}`));
    },
    copyText(text) {
      clipboard.copyText(text).then(showCopied, () => showFailure("Couldn't copy. Try again."));
    },
    shareText(content) {
      sharing.shareText(content).then(
        (outcome) => outcome === 'copied' && showCopied(),
        () => showFailure("Couldn't share. Try again."),
      );
    },
  };
}
