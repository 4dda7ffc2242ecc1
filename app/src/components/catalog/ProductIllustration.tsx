import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { ILLUSTRATIONS, type IllustrationName } from './illustrations';
import { selectIllustration, type IllustratedProduct } from './selectIllustration';

export type ProductIllustrationProps = { size?: number } & (
  { product: IllustratedProduct } | { name: IllustrationName }
);

/** A decorative line drawing, given by `name` or selected for `product`. */
export const ProductIllustration = memo(function ProductIllustration(
  props: ProductIllustrationProps,
): ReactElement {
  const { colors } = useTheme();
  const { size = 52 } = props;
  const layers = ILLUSTRATIONS['name' in props ? props.name : selectIllustration(props.product)];
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 64 64"
      strokeWidth={size > 64 ? 1.5 : 2}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {layers.map(([style, pathData, rotationDegrees], index) => (
        <Path
          key={index}
          d={pathData}
          fill={style === 'body' ? colors.illustrationFill : 'none'}
          stroke={style === 'accent' ? colors.accent : colors.textHeading}
          transform={rotationDegrees ? `rotate(${rotationDegrees} 32 32)` : undefined}
        />
      ))}
    </Svg>
  );
});
