import type { CrossRefFact } from '@coilside/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { AppText, Icon, type IconName, Row, Touchable, type TouchableProps } from '../../../components';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '../../../constants/theme';
import { createStyleHook, ThemeScope } from '../../../context/ThemeContext';
import { omitUnitParams } from '../../../features/crossref/crossRefParams';
import { FlammabilityMark } from '../../../features/crossref/FlammabilityMark';
import type { LookupParams } from '../../../features/crossref/lookup/useLookupParams';
import { applyAnswers } from '../questions/answers';
import { FactSheet } from './FactSheet';
import { FIELD_NAMES } from './fieldNames';
import { UnitChip } from './UnitChip';

/** A chip on a hero surface. `children` go between `label` and `icon`. */
export function HeroChip({
  label,
  icon,
  children,
  ...touchableProps
}: TouchableProps & { label: string; icon: IconName }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} style={styles.chip}>
      <AppText variant="bodySmall" weight="bold" color="textHeading">
        {label}
      </AppText>
      {children}
      <Icon name={icon} size={18} />
    </Touchable>
  );
}

const HEAT_PUMP_LABELS: Record<string, string> = {
  true: 'Heat pump',
  false: 'A/C only',
  null: 'A/C or heat pump?',
};

/** Only air conditioning has the fact `heatPump`, so its chip also stands for the fact `application`. */
export function listChipFacts(facts: readonly CrossRefFact[]): CrossRefFact[] {
  const hasHeatPumpFact = facts.some(({ field }) => field === 'heatPump');
  return facts
    .filter(({ field, isChangeable }) => isChangeable && !(hasHeatPumpFact && field === 'application'))
    .map((fact) =>
      fact.field === 'heatPump' ? { ...fact, label: HEAT_PUMP_LABELS[`${fact.value}`] ?? fact.label } : fact,
    );
}

interface FactChipsProps extends Pick<LookupParams, 'params' | 'setParams'> {
  facts: readonly CrossRefFact[];
  equipmentModelNo: string | null;
  /** Further `HeroChip`s. */
  children?: ReactNode;
}

/** The unit and the changeable `facts` of a lookup, for a hero surface. Each chip changes its fact. */
export function FactChips({
  params,
  setParams,
  facts,
  equipmentModelNo,
  children,
}: FactChipsProps): ReactElement {
  const styles = useStyles();
  const [openField, setOpenField] = useState<CrossRefFact['field']>();
  const openFact = facts.find(({ field }) => field === openField);

  return (
    <Row wrap role="group" aria-label="What we match on" style={styles.chips}>
      <UnitChip
        params={params}
        modelNo={equipmentModelNo}
        onRemove={() => setParams(omitUnitParams(params))}
      />
      {listChipFacts(facts).map(({ field, label, value }) => (
        <HeroChip
          key={field}
          label={label}
          icon="expand-more"
          aria-label={`${FIELD_NAMES[field]}: ${label}`}
          aria-haspopup="dialog"
          onPress={() => setOpenField(field)}
        >
          {field === 'refrigerant' && <FlammabilityMark refrigerant={value} />}
        </HeroChip>
      ))}
      {children}
      {openFact && (
        <ThemeScope surface="page">
          <FactSheet
            otherAction={
              openField === 'heatPump'
                ? { label: "It's not air conditioning", onPress: () => setOpenField('application') }
                : undefined
            }
            fact={openFact}
            onChange={(value) => setParams(applyAnswers(params, [openFact], { [openFact.field]: value }))}
            onClose={() => setOpenField(undefined)}
          />
        </ThemeScope>
      )}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chips: { gap: SPACE.xs, columnGap: 6 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xxs,
    minHeight: CONTROL_HEIGHT.small,
    maxWidth: '100%',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.heroInset,
  },
}));
