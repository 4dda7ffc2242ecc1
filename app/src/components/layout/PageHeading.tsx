import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeContext';
import { joinIdentifiers } from '../catalog/joinIdentifiers';
import { AppText } from '../display/AppText';
import { Stack } from './Stack';

interface PageHeadingProps {
  overline?: string;
  title: string;
  description?: ReactNode;
}

export const PageHeading = memo(function PageHeading({
  overline,
  title,
  description,
}: PageHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="xxs" style={styles.heading}>
      {!!overline && (
        <AppText variant="overline" color="accentText">
          {joinIdentifiers(overline)}
        </AppText>
      )}
      <AppText headingLevel={1} variant="title">
        {title}
      </AppText>
      <View style={styles.rule} />
      {!!description && (
        <AppText color="textSupporting" style={styles.description}>
          {description}
        </AppText>
      )}
    </Stack>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  heading: { maxWidth: '100%' },
  rule: {
    width: 32,
    height: 3,
    marginTop: SPACE.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
  description: { marginTop: 14 },
}));
