import { SAFETY_HAZARDS } from '@coilside/domain';
import { getFlammabilityClass } from '@coilside/domain/lookup';
import type { ReactElement } from 'react';
import { AppText, Icon, Row } from '../../components';
import { SPACE } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeContext';

/** The A2L or A3 mark that follows the name of a flammable refrigerant. It renders nothing for any other. */
export function FlammabilityMark({ refrigerant }: { refrigerant: string | null }): ReactElement | null {
  const styles = useStyles();
  const safetyClass = refrigerant && getFlammabilityClass(refrigerant);
  if (!safetyClass) return null;

  return (
    <Row
      role="img"
      aria-label={`${safetyClass}, ${SAFETY_HAZARDS[safetyClass]}`}
      gap="xxs"
      style={styles.mark}
    >
      <Icon name="local-fire-department" size={15} color="heroAccent" />
      <AppText variant="bodySmall" weight="extraBold" color="onHero">
        {safetyClass}
      </AppText>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  mark: {
    paddingVertical: 1,
    paddingLeft: SPACE.xs,
    paddingRight: 6,
    borderRadius: 6,
    backgroundColor: colors.hero,
  },
}));
