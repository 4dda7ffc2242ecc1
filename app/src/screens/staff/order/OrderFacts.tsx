import {
  getArrivalStatus,
  getExpectedArrivalTime,
  MAX_ERP_NUMBER_LENGTH,
  type Order,
  setErpNumberSchema,
} from '@coilside/domain';
import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useErpNumberMutation } from '../../../api/staffOrders';
import { AppText, Card, formatEventTime, Icon, joinIdentifiers, Row, Stack } from '../../../components';
import { OrderTextSheet } from '../OrderTextSheet';

const ERP_NUMBER_FIELD = {
  label: 'ERP number',
  schema: setErpNumberSchema.shape.erpNumber.unwrap(),
  maxLength: MAX_ERP_NUMBER_LENGTH,
  multiline: false,
  autoFocus: true,
  autoCorrect: false,
};

function Fact({ label, value }: { label: string; value: string | null | undefined }): ReactNode {
  if (!value) return null;
  return (
    <Stack gap="none" style={styles.fact}>
      <AppText variant="bodySmall">{label}</AppText>
      <AppText variant="bodyStrong">{joinIdentifiers(value)}</AppText>
    </Stack>
  );
}

export function ErpNumberCard({ order }: { order: Order }): ReactElement {
  const mutation = useErpNumberMutation(order.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Card style={styles.erpCard} onPress={() => setIsSheetVisible(true)}>
        <Fact label="ERP number" value={order.erpNumber ?? 'Not entered'} />
        <Icon name="edit" />
      </Card>
      <OrderTextSheet
        visible={isSheetVisible}
        orderNumber={order.number}
        title={`Order ${order.number} in the ERP`}
        description="Without a number, the order is listed under Not in ERP."
        field={{ ...ERP_NUMBER_FIELD, value: order.erpNumber }}
        submitButton={{ label: 'Save' }}
        mutation={mutation}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

/** `children` sit beside the facts. */
export function OrderFacts({
  order,
  now,
  children,
}: PropsWithChildren<{ order: Order; now: Date }>): ReactElement {
  const { poName, vehicle, customerPhone, customerEmail, note } = order;
  const expectedTime = getArrivalStatus(order) === 'on_the_way' ? getExpectedArrivalTime(order) : undefined;
  return (
    <Row gap="md" align="stretch">
      <Card gap="md" style={styles.factsCard}>
        <Row wrap gap="md">
          <Fact label="Arrives" value={expectedTime && formatEventTime(expectedTime, now)} />
          <Fact label="PO or job" value={poName} />
          <Fact label="Vehicle" value={vehicle} />
          <Fact label={customerPhone ? 'Phone' : 'Email'} value={customerPhone || customerEmail} />
        </Row>
        <Fact label="Note" value={note} />
      </Card>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { flexGrow: 1, flexShrink: 1 },
  factsCard: { flex: 1 },
  erpCard: { flexDirection: 'row', alignItems: 'center', minWidth: 180 },
});
