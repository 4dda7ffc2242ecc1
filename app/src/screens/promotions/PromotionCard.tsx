import type { Promotion } from '@coilside/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Card, ListRow } from '../../components';
import { usePromotionTerms } from '../../features/promotions/usePromotionTerms';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PromotionImage } from './PromotionImage';

export function PromotionCard({
  promotion,
  isUnread,
}: {
  promotion: Promotion;
  isUnread: boolean;
}): ReactElement {
  const navigation = useAppNavigation();
  const { summary } = usePromotionTerms(promotion);
  return (
    <Card
      padding="none"
      gap="none"
      onPress={() => navigation.navigate('PromotionDetail', { id: promotion.id })}
      style={styles.card}
    >
      <PromotionImage imageUrl={promotion.imageUrl} />
      <ListRow
        chevron
        title={<AppText variant="heading">{promotion.title}</AppText>}
        subtitle={summary}
        trailing={isUnread && <Badge tone="accent" label="New" />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
