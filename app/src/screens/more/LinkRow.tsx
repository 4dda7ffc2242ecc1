import type { ReactElement } from 'react';
import { Badge, type IconName, IconTile, ListRow } from '../../components';
import { type RootStackParamList, STACK_ROUTES, type StackRouteName } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';

type ParameterlessRouteName = {
  [Name in StackRouteName]: undefined extends RootStackParamList[Name] ? Name : never;
}[StackRouteName];

interface LinkRowProps {
  routeName: ParameterlessRouteName;
  icon: IconName;
  subtitle: string;
  /** Shown as a badge, such as "2 new", unless it is 0. */
  count?: number;
  countLabel?: string;
}

/** A row of a divided `Card` that has the title of a route and opens it. */
export function LinkRow({
  routeName,
  icon,
  subtitle,
  count = 0,
  countLabel = 'new',
}: LinkRowProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={STACK_ROUTES[routeName].title}
      subtitle={subtitle}
      trailing={count > 0 && <Badge tone="accent" label={`${count} ${countLabel}`} />}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}
