import { type Action, useToast } from '../../components';
import { useServices } from '../../context/RuntimeContext';

export function useUpdateAction(): Action {
  const { links } = useServices();
  const { showToast } = useToast();
  return {
    label: 'Update',
    onPress() {
      links
        .openUpdate()
        .catch(() => showToast({ tone: 'danger', message: "The update didn't open. Try again." }));
    },
  };
}
