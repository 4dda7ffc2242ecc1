import { DEFAULT_DISTRIBUTOR_NAME } from '@coilside/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDistributorQuery } from '../../api/distributor';
import { Card, IconTile, ListRow } from '../../components';
import { SPACE } from '../../constants/theme';
import { DistributorBrand } from '../../features/distributor/DistributorBrand';
import { useDistributorLinks } from '../../features/distributor/useDistributorLinks';

/** Shows nothing until the distributor has a name, a logo or a link. */
export function DistributorCard(): ReactElement | null {
  const { name = DEFAULT_DISTRIBUTOR_NAME, logoUrl } = useDistributorQuery().data ?? {};
  const links = useDistributorLinks();
  if (name === DEFAULT_DISTRIBUTOR_NAME && !logoUrl && links.length === 0) return null;
  return (
    <Card divided>
      <View style={styles.brand}>
        <DistributorBrand />
      </View>
      {links.map(({ label, icon, onPress }) => (
        <ListRow key={label} leading={<IconTile icon={icon} />} title={label} onPress={onPress} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ brand: { padding: SPACE.md } });
