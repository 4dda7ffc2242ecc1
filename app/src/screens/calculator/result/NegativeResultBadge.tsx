import type { Calculation } from '@coilside/domain/refrigerant';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components';
import { SPACE } from '../../../constants/theme';
import { NEGATIVE_RESULT_MESSAGE } from '../calculationText';

/** Renders nothing unless `calculation` is a negative superheat or subcooling. */
export function NegativeResultBadge({ calculation }: { calculation: Calculation }): ReactElement | null {
  if (calculation.status !== 'complete' || !calculation.isNegative) return null;
  return (
    <View style={styles.container}>
      <Badge tone="warning" icon="warning" label={NEGATIVE_RESULT_MESSAGE} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingTop: SPACE.xs } });
