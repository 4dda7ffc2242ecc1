import type { ReactElement } from 'react';
import { buildAdminUrl } from '../../api/urls';
import { IconTile, ListRow } from '../../components';
import { useServices } from '../../context/RuntimeContext';
import { useExternalActions } from '../../features/stores/useExternalActions';

export function AdminRow(): ReactElement {
  const { apiUrl } = useServices();
  const { openUrl } = useExternalActions();
  return (
    <ListRow
      leading={<IconTile icon="dashboard" />}
      title="Admin"
      subtitle="Opens in your browser"
      onPress={() => openUrl(buildAdminUrl(apiUrl))}
    />
  );
}
