import { type Caution, SAFETY_HAZARDS } from '@coilside/domain';
import { getFlammabilityClass } from '@coilside/domain/lookup';
import type { ReactElement } from 'react';
import { AppText, Icon, type IconName, Row, Stack } from '../../components';
import { RADIUS, SPACE } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeContext';
import { FlammabilityMark } from './FlammabilityMark';

const CAUTION_ICONS: Partial<Record<Caution['kind'], IconName>> = {
  heat_pump: 'heat-pump',
  clearance: 'height',
};

/** One line for each of `cautions`. */
export function CautionList({ cautions }: { cautions: readonly Caution[] }): ReactElement[] {
  return cautions.map(({ kind, text }) => (
    <Row key={text} gap="xs" align="flex-start">
      <Icon name={CAUTION_ICONS[kind] ?? 'warning'} size={20} color="warning" />
      <AppText variant="bodyStrong" color="warning">
        {text}
      </AppText>
    </Row>
  ));
}

interface CautionPanelProps {
  cautions: readonly Caution[];
  refrigerant: string;
}

/** The cautions of a replacement and its refrigerant's flammability, for the top of a screen. */
export function CautionPanel({ cautions, refrigerant }: CautionPanelProps): ReactElement | null {
  const styles = useStyles();
  const safetyClass = getFlammabilityClass(refrigerant);
  if (cautions.length === 0 && !safetyClass) return null;

  return (
    <Stack role="note" aria-label="Cautions" style={styles.panel}>
      <CautionList cautions={cautions} />
      {safetyClass && (
        <Row wrap>
          <AppText variant="bodyStrong" color="warning">
            {refrigerant}
          </AppText>
          <FlammabilityMark refrigerant={refrigerant} />
          <AppText color="warning">{SAFETY_HAZARDS[safetyClass]}</AppText>
        </Row>
      )}
    </Stack>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: { padding: SPACE.md, borderRadius: RADIUS.card, backgroundColor: colors.warningTint },
}));
