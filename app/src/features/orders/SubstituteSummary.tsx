import { formatSubstitutePrice, type OrderLine, type PricedItem, type Substitute } from '@coilside/domain';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { AppText, joinIdentifiers, joinUnits, PriceText, Stack } from '../../components';
import { MatchGradeBadge } from '../crossref/MatchGradeBadge';

interface SubstituteSummaryProps {
  /** The line that `substitute` is for. */
  line: OrderLine;
  substitute: PricedItem & Pick<Substitute, 'fit'>;
  /** Follows the part number, such as the bin. */
  detail?: string | null;
}

/** A substitute with its price difference and, for a compressor, its cross-reference grade. */
export function SubstituteSummary({ line, substitute, detail }: SubstituteSummaryProps): ReactElement {
  const { description, partNo, qty, unitPriceCents, fit } = substitute;
  const priceSuffix = qty > 1 && unitPriceCents !== null ? ' each' : '';
  return (
    <Stack gap="xs">
      <Stack gap="none">
        <AppText variant="bodyStrong">{joinIdentifiers(joinUnits(description))}</AppText>
        <AppText variant="bodySmall" color="textSupporting">
          {joinIdentifiers(compact([`${qty} × ${partNo}`, detail]).join(' · '))}
        </AppText>
        <PriceText
          priceCents={unitPriceCents}
          formatText={() => formatSubstitutePrice(line, substitute) + priceSuffix}
        />
      </Stack>
      {fit && <MatchGradeBadge grade={fit.compatibility} />}
      {!!fit?.changeSummary && (
        <AppText variant="bodySmall" color="textSupporting">
          {fit.changeSummary}
        </AppText>
      )}
    </Stack>
  );
}
