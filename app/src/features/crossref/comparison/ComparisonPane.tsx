import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Row, ScrollArea, Stack } from '../../../components';
import { SPACE } from '../../../constants/theme';
import { ReplacementActions } from './ReplacementActions';
import { ComparisonPanel } from './ComparisonPanel';
import type { Replacement } from './useReplacement';
import { useShareActions } from './useShareActions';

interface ComparisonPaneProps {
  replacement: Replacement;
  onOpenPart: (productId: string) => void;
}

/** The comparison beside the list of results in a wide window. */
export function ComparisonPane({ replacement, onOpenPart }: ComparisonPaneProps): ReactElement {
  const shareActions = useShareActions(replacement);

  return (
    <Stack flex gap="md" style={styles.pane}>
      <ScrollArea>
        <Stack gap="lg">
          <ComparisonPanel replacement={replacement} />
          <Row>
            <Button
              flex
              variant="outline"
              size="small"
              icon="storefront"
              label="Part details"
              onPress={() => onOpenPart(replacement.match.productId)}
            />
            {shareActions.map((action) => (
              <Button key={action.label} flex variant="outline" size="small" {...action} />
            ))}
          </Row>
        </Stack>
      </ScrollArea>
      <ReplacementActions replacement={replacement} />
    </Stack>
  );
}

const styles = StyleSheet.create({ pane: { paddingBottom: SPACE.md } });
