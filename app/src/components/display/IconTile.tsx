import { memo, type ReactElement } from 'react';
import { TONES } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Tile, type TileProps } from './Tile';

interface IconTileProps extends Partial<TileProps> {
  icon: IconName;
}

export const IconTile = memo(function IconTile({
  icon,
  tone = 'neutral',
  size = 40,
}: IconTileProps): ReactElement {
  return (
    <Tile tone={tone} size={size}>
      <Icon
        name={icon}
        size={Math.round(size * 0.55)}
        color={tone === 'neutral' ? 'textHeading' : TONES[tone].foreground}
      />
    </Tile>
  );
});
