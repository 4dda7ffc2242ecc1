import type { DistributorSettings, DistributorSettingsResponse } from '@coilside/domain/admin';
import { lockDistributor, selectDistributor, updateDistributor } from '../../models/distributor';
import { runAuditedChange } from './audit';
import { describeChangedFields, summarizeChanges } from './changeSummaries';
import type { ManagerContext } from './context';
import { getStoredFile } from './storedFiles';
import { addVersion, assertVersion } from './versions';

const FIELD_LABELS = { name: 'name', supportUrl: 'support link', privacyUrl: 'privacy link' };

export async function getDistributorSettings({
  database,
  settings,
}: ManagerContext): Promise<DistributorSettingsResponse> {
  return { ...addVersion(await selectDistributor(database)), defaultName: settings.DISTRIBUTOR_NAME };
}

export async function saveDistributorSettings(
  context: ManagerContext,
  { version, ...values }: DistributorSettings,
): Promise<DistributorSettings> {
  const { saved } = await runAuditedChange(
    context,
    async (transaction) => {
      const stored = await lockDistributor(transaction);
      assertVersion(addVersion(stored), version);
      const changes = describeChangedFields(stored, values, FIELD_LABELS);
      if (values.logoFileName !== stored.logoFileName) {
        if (values.logoFileName) await getStoredFile(context, 'logo', values.logoFileName);
        changes.push(values.logoFileName ? 'new logo' : 'logo removed');
      }
      return { saved: await updateDistributor(transaction, values), changes };
    },
    ({ changes }) => summarizeChanges('the settings', changes),
  );
  return addVersion(saved);
}
