import {
  type CrossRefResponse,
  type ExcludedCompressor,
  formatCount,
  formatPartLabel,
} from '@coilside/domain';
import type { ReactElement } from 'react';
import { Accordion, type Action, AppText, ListRow } from '../../../components';
import type { ColorName } from '../../../constants/theme';

function renderRows(compressors: readonly ExcludedCompressor[], reasonColor: ColorName): ReactElement[] {
  return compressors.map(({ productId, brand, model, partNo, reasons }) => (
    <ListRow key={productId} title={`${brand} ${model}`.trim()} subtitle={formatPartLabel({ model, partNo })}>
      {reasons.map((reason) => (
        <AppText key={reason} variant="bodySmall" color={reasonColor}>
          {reason}
        </AppText>
      ))}
    </ListRow>
  ));
}

interface RuledOutListsProps {
  response: CrossRefResponse;
  callAction: Action;
}

/** The compressors that are not offered, each with its reasons. No row leads to an order. */
export function RuledOutLists({ response, callAction }: RuledOutListsProps): ReactElement {
  const { matches, notRated, excluded, sourceCompressor } = response;

  return (
    <>
      {notRated.length > 0 && (
        <Accordion
          divided
          icon="help"
          iconColor="warning"
          title={`${notRated.length} not rated for ${sourceCompressor?.refrigerant ?? 'this refrigerant'}`}
          hint="See which"
          defaultExpanded={matches.length === 0}
        >
          {renderRows(notRated, 'warning')}
          <ListRow
            icon={callAction.icon}
            title={callAction.label}
            titleColor="accentText"
            onPress={callAction.onPress}
          />
        </Accordion>
      )}
      {excluded.length > 0 && (
        <Accordion
          divided
          icon="block"
          iconColor="danger"
          title={`${formatCount(excluded.length, 'look-alike')} ruled out`}
          hint="See why"
        >
          {renderRows(excluded, 'danger')}
        </Accordion>
      )}
    </>
  );
}
