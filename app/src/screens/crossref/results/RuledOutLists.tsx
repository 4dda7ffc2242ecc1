import { type CrossRefResponse, type ExcludedCompressor, formatCount } from '@coilside/domain';
import { formatBtuh, formatPartLabel } from '@coilside/domain/lookup';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Accordion, AppText, Icon, ListRow, Row, useBreakpoint } from '../../../components';
import { FlammabilityMark } from '../../../features/crossref/FlammabilityMark';
import { useContactStore } from '../useCrossRefActions';

interface RuledOutRowProps {
  compressor: ExcludedCompressor;
  color: 'danger' | 'warning';
}

function RuledOutRow({ compressor, color }: RuledOutRowProps): ReactElement {
  const { brand, model, capacityBtuh, refrigerant, reasons } = compressor;
  const { hasLargeText } = useBreakpoint();
  return (
    <ListRow
      leading={!hasLargeText && <Icon name={color === 'danger' ? 'block' : 'help'} color={color} />}
      title={model}
      subtitle={compact([brand, capacityBtuh && formatBtuh(capacityBtuh), formatPartLabel(compressor)]).join(
        ' · ',
      )}
    >
      {reasons.map((reason) => (
        <Row key={reason} wrap gap="xs">
          <AppText variant="bodySmall" weight="bold" color={color}>
            {reason}
          </AppText>
          {!!refrigerant && reason.includes(refrigerant) && <FlammabilityMark refrigerant={refrigerant} />}
        </Row>
      ))}
    </ListRow>
  );
}

/** Returns the rows of a divided `Card`. None of them leads to an order. */
export function renderRuledOutRows(
  compressors: readonly ExcludedCompressor[],
  color: RuledOutRowProps['color'] = 'danger',
): ReactElement[] {
  return compressors.map((compressor) => (
    <RuledOutRow key={compressor.productId} compressor={compressor} color={color} />
  ));
}

function CallStoreRow(): ReactElement {
  const { icon, label, onPress } = useContactStore().callStore;
  return <ListRow icon={icon} title={label} titleColor="accentText" onPress={onPress} />;
}

/** The compressors that fit in every way except that the catalog does not rate them for the refrigerant. */
export function NotRatedList({ response }: { response: CrossRefResponse }): ReactElement | null {
  const { matchCount, notRated, sourceCompressor } = response;
  if (notRated.length === 0) return null;

  return (
    <Accordion
      divided
      icon="help"
      iconColor="warning"
      title={`${notRated.length} not rated for ${sourceCompressor?.refrigerant ?? 'this refrigerant'}`}
      hint="See which"
      defaultExpanded={matchCount === 0}
    >
      {renderRuledOutRows(notRated, 'warning')}
      <CallStoreRow />
    </Accordion>
  );
}

export function LookalikeList({ excluded }: Pick<CrossRefResponse, 'excluded'>): ReactElement | null {
  if (excluded.length === 0) return null;
  return (
    <Accordion
      divided
      icon="block"
      iconColor="danger"
      title={`${formatCount(excluded.length, 'look-alike')} ruled out`}
      hint="See why"
    >
      {renderRuledOutRows(excluded)}
    </Accordion>
  );
}
