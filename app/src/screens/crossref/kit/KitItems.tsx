import type { KitSelection, KitSlot, KitSummary } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { Card, Icon, IconTile, ListRow, type ScrollTargets, Section, Switch } from '../../../components';
import { useAuth } from '../../../context/useAuth';
import { KitItemRow } from './KitItemRow';

interface KitItemsProps {
  summary: KitSummary;
  selection: KitSelection;
  /** Marks the slots that still need a pick. */
  showsErrors: boolean;
  registerRow: ScrollTargets['registerTarget'];
  onChange: (changes: Partial<KitSelection>) => void;
}

export function KitItems({
  summary: { lines, pickup },
  selection,
  showsErrors,
  registerRow,
  onChange,
}: KitItemsProps): ReactElement {
  const { hasTradeAccess } = useAuth();
  const [showsAllOptions, setShowsAllOptions] = useState(false);
  const hasDecidedOptions = lines.some(
    ({ slot, isChecked }) => isChecked && slot.options.length > 1 && slot.defaultOptionLabel !== null,
  );

  function renderRows(inclusion: KitSlot['inclusion']): ReactElement[] {
    return lines
      .filter(({ slot }) => slot.inclusion === inclusion)
      .map((line) => {
        const { category } = line.slot;
        return (
          <KitItemRow
            key={category}
            ref={registerRow(category)}
            line={line}
            showsError={showsErrors}
            storeName={hasTradeAccess ? pickup?.store.name : undefined}
            showsAllOptions={showsAllOptions}
            onCheckedChange={(isChecked) =>
              onChange({ checked: { ...selection.checked, [category]: isChecked } })
            }
            onOptionChange={(label) =>
              onChange({ optionLabels: { ...selection.optionLabels, [category]: label } })
            }
          />
        );
      });
  }

  return (
    <>
      <Card divided>
        {renderRows('required')}
        {hasDecidedOptions && !showsAllOptions && (
          <ListRow
            title="Change sizes"
            titleColor="accentText"
            accessory={<Icon name="expand-more" color="accentText" />}
            chevron={false}
            onPress={() => setShowsAllOptions(true)}
          />
        )}
      </Card>
      <Section title="Optional">
        <Card divided>
          {renderRows('optional')}
          <Switch
            leading={<IconTile icon="local-fire-department" tone="accent" />}
            label="It was a burnout"
            description="Adds the cleanup parts"
            value={selection.isBurnout}
            onChange={(isBurnout) => onChange({ isBurnout })}
          />
          {renderRows('burnout')}
          {renderRows('burnout_optional')}
        </Card>
      </Section>
    </>
  );
}
