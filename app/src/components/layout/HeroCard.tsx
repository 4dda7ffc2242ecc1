import type { ReactElement } from 'react';
import { ThemeScope, useTheme } from '../../context/ThemeContext';
import { Card, type CardProps } from './Card';

/** A navy `Card`. The components inside it take hero colors. */
export function HeroCard({ style, ...cardProps }: Omit<CardProps, 'selected'>): ReactElement {
  const { colors } = useTheme();
  return (
    <ThemeScope surface="hero">
      <Card {...cardProps} style={[{ backgroundColor: colors.hero, borderColor: colors.hero }, style]} />
    </ThemeScope>
  );
}
