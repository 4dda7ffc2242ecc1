import { formatCount } from '@coilside/domain';
import { type ServiceName, type ServiceStatus, serviceStatusSchema } from '@coilside/domain/admin';
import { CircleAlert, CircleCheck, Mail } from 'lucide-react';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { QueryState } from '../../components/QueryState';
import { CellNote, Table, type TableColumn } from '../../components/Table';
import { api } from '../../lib/api';
import { formatAge } from '../../lib/format';
import { useApiList } from '../../lib/queries';
import { useAction } from '../../lib/useAction';

const REFRESH_INTERVAL_MS = 30_000;

const SERVICE_TEXTS: Record<ServiceName, { label: string; purpose: string }> = {
  mail: { label: 'Mail', purpose: 'Sign-in codes and order emails' },
  warranty: { label: 'Warranty source', purpose: 'Coverage by serial number' },
  push_webhook: { label: 'Push webhook', purpose: 'Notifications to closed apps' },
  order_webhook: { label: 'Order webhook', purpose: 'Orders to your ERP' },
};

function StatusBadge({ host, calledAt, error }: ServiceStatus): ReactElement {
  if (!host) return <Badge>Not set up</Badge>;
  if (!calledAt) return <Badge>Not used yet</Badge>;
  return error === null ? (
    <Badge tone="success" icon={CircleCheck}>
      Working
    </Badge>
  ) : (
    <Badge tone="danger" icon={CircleAlert}>
      Last try failed
    </Badge>
  );
}

const COLUMNS: TableColumn<ServiceStatus>[] = [
  {
    header: 'Service',
    renderCell: ({ name }) => (
      <>
        {SERVICE_TEXTS[name].label}
        <CellNote>{SERVICE_TEXTS[name].purpose}</CellNote>
      </>
    ),
  },
  { header: 'Address', className: 'min-w-32 wrap-anywhere', renderCell: ({ host }) => host },
  {
    header: 'Last used',
    className: 'max-w-80 min-w-32 wrap-anywhere',
    renderCell: ({ calledAt, error, retryCount }) => (
      <>
        {calledAt && formatAge(calledAt)}
        {error && <p className="text-sm text-danger">{error}</p>}
        {retryCount > 0 && <CellNote>{formatCount(retryCount, 'message')} will be tried again</CellNote>}
      </>
    ),
  },
  { header: 'Status', align: 'right', renderCell: (service) => <StatusBadge {...service} /> },
];

export function ServicesSection(): ReactElement {
  const services = useApiList(
    '/admin/services',
    serviceStatusSchema,
    {},
    { refetchInterval: REFRESH_INTERVAL_MS },
  );
  const testEmail = useAction(() => api.post('/admin/test-email'), {
    successMessage: 'Sent. Check your inbox.',
  });
  return (
    <Card
      isFlush
      title="Connections"
      description="Whoever runs your server sets these addresses."
      actions={
        <Button icon={Mail} isPending={testEmail.isPending} onClick={() => testEmail.run()}>
          Send me a test email
        </Button>
      }
    >
      <QueryState query={services}>
        {(rows) => <Table label="Services" rows={rows} getRowKey={({ name }) => name} columns={COLUMNS} />}
      </QueryState>
    </Card>
  );
}
