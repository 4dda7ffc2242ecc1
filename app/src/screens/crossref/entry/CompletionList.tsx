import { findModelDifference, type PartialModelDescription } from '@coilside/domain/lookup';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Icon, ListRow } from '../../../components';
import { MarkedText } from '../MarkedText';

interface CompletionListProps {
  typedText: string;
  completions: PartialModelDescription['completions'];
  onSelect: (model: string) => void;
}

const COLLAPSED_ROW_COUNT = 3;

/** The complete models that continue `typedText`. It attaches to the bottom of `ModelDecoder`. */
export function CompletionList({ typedText, completions, onSelect }: CompletionListProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && completions.length > COLLAPSED_ROW_COUNT + 1;

  return (
    <Card divided style={styles.attached}>
      {(isCollapsed ? completions.slice(0, COLLAPSED_ROW_COUNT) : completions).map(({ model, summary }) => (
        <ListRow
          key={model}
          title={
            <MarkedText
              text={model}
              markedIndexes={findModelDifference(typedText, model).modelIndexes}
              weight="medium"
              color="textSupporting"
            />
          }
          value={summary}
          onPress={() => onSelect(model)}
        />
      ))}
      {isCollapsed && (
        <ListRow
          title={`${completions.length - COLLAPSED_ROW_COUNT} more codes`}
          titleColor="accentText"
          accessory={<Icon name="expand-more" color="accentText" />}
          chevron={false}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  attached: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
});
