import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, SPACE, type ColorName } from '../../constants/theme';
import { Icon, type IconName } from '../display/Icon';
import { Card } from './Card';
import { ListRow } from './ListRow';
import { Stack } from './Stack';

interface AccordionProps {
  title: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Shown beside the chevron while collapsed, such as "See why". */
  hint?: string;
  defaultExpanded?: boolean;
  /** Treats `children` as rows: no padding, and a divider between them. */
  divided?: boolean;
}

export function Accordion({
  title,
  icon,
  iconColor,
  hint,
  defaultExpanded = false,
  divided,
  children,
}: PropsWithChildren<AccordionProps>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(defaultExpanded);
  return (
    <Card divided>
      <ListRow
        aria-expanded={isExpanded}
        title={title}
        leading={icon && <Icon name={icon} size={20} color={iconColor} />}
        value={isExpanded ? undefined : hint}
        accessory={<Icon name={isExpanded ? 'expand-less' : 'expand-more'} color="textSecondary" />}
        chevron={false}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      />
      {isExpanded && (divided ? children : <Stack style={styles.body}>{children}</Stack>)}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.sm, minHeight: CONTROL_HEIGHT.small, paddingRight: SPACE.sm },
  body: { padding: SPACE.md },
});
