import { type AnswerSubstituteRequest, type Order, type OrderLine, type Substitute } from '@coilside/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ApiError } from '../../../api/ApiError';
import { describeError } from '../../../api/describeError';
import { useAnswerSubstituteMutation } from '../../../api/orders';
import {
  AppText,
  Button,
  ControlRow,
  joinIdentifiers,
  ProductTile,
  Row,
  Stack,
  useToast,
} from '../../../components';
import { SPACE } from '../../../constants/theme';
import { PricesHiddenContext } from '../../../context/PricesHiddenContext';
import { SubstituteSummary } from '../../../features/orders/SubstituteSummary';
import { usePriceReveal } from '../../../features/prices/usePriceReveal';
import { StatusCard } from './StatusCard';

interface SubstituteOfferProps {
  order: Order;
  line: OrderLine;
  substitute: Substitute;
}

/** A proposal of the store, which the customer answers in one tap. */
export function SubstituteOffer({ order, line, substitute }: SubstituteOfferProps): ReactElement {
  const mutation = useAnswerSubstituteMutation(order.id, line.productId);
  const { showToast } = useToast();
  const { isHidden, revealPrice } = usePriceReveal();
  const hasUnseenPrice = isHidden && substitute.unitPriceCents !== line.unitPriceCents;
  const pendingDecision = mutation.isPending ? mutation.variables.decision : undefined;

  function showFailure(error: ApiError): void {
    const message =
      error.status === 409
        ? 'This offer is no longer open. The order below is up to date.'
        : `${describeError(error).title}. Answer again, or call the store.`;
    showToast({ tone: 'danger', message });
  }

  function sendAnswer(decision: AnswerSubstituteRequest['decision']): void {
    const message =
      decision === 'accept' ? `You get ${substitute.partNo} instead` : `${line.partNo} stays on your order`;
    // Either outcome can remove this card, after which `mutate` would call no callback.
    mutation
      .mutateAsync({ substituteId: substitute.id, decision })
      .then(() => showToast({ message }), showFailure);
  }

  return (
    <StatusCard tone="info" icon="swap-horiz" title={`${order.store.name} offers a substitute`}>
      <Stack gap="md" style={styles.body}>
        <Row gap="md" align="flex-start">
          <ProductTile product={substitute} size={56} />
          <Stack flex>
            <PricesHiddenContext value={isHidden}>
              <SubstituteSummary line={line} substitute={substitute} />
            </PricesHiddenContext>
            {hasUnseenPrice && <AppText variant="bodyStrong">Its price is different</AppText>}
          </Stack>
        </Row>
        <AppText variant="bodySmall" color="textSupporting">
          {joinIdentifiers(`In place of ${substitute.qty} × ${line.partNo}: ${line.description}`)}
        </AppText>
        {substitute.note !== null && <AppText>“{substitute.note}”</AppText>}
        <ControlRow align="stretch">
          <Button
            flex
            variant="outline"
            label="Decline"
            loading={pendingDecision === 'decline'}
            disabled={pendingDecision === 'accept'}
            onPress={() => sendAnswer('decline')}
          />
          <Button
            flex
            variant="filled"
            label={hasUnseenPrice ? 'Show price' : 'Accept'}
            loading={pendingDecision === 'accept'}
            disabled={pendingDecision === 'decline'}
            onPress={hasUnseenPrice ? revealPrice : () => sendAnswer('accept')}
          />
        </ControlRow>
      </Stack>
    </StatusCard>
  );
}

const styles = StyleSheet.create({ body: { padding: SPACE.md } });
