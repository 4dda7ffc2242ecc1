import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { LOGO_COLORS } from '../../constants/theme';

export function Logo({ size = 56 }: { size?: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 1024 1024" fill="none" strokeLinecap="round">
      <Rect width={1024} height={1024} rx={232} fill={LOGO_COLORS.navy} />
      <Path d="M720 308A288 288 0 1 0 720 716" stroke={LOGO_COLORS.orange} strokeWidth={104} />
      <Path d="M372 512H830M444 387L588 637M588 387L444 637" stroke={LOGO_COLORS.white} strokeWidth={52} />
    </Svg>
  );
}
