import { describeSupersession, getAvailableCount, type StockedProduct } from '@coilside/domain';
import type { ReactNode } from 'react';
import { AppText, Banner, Button, joinIdentifiers, Stack } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';

interface SupersessionBannerProps {
  /** With its stock at one store; `selectStoreStock` narrows an `inventory`. */
  product: StockedProduct;
  storeName: string | undefined;
  /** The store has fewer than the customer wants. Defaults to having none. */
  isShort?: boolean;
  /** Adds the button that orders the successor. */
  onUseSuccessor?: (successor: StockedProduct) => void;
}

/** Says that `product` is discontinued or superseded, and offers what replaces it. Nothing for a current product. */
export function SupersessionBanner({
  product,
  storeName,
  isShort = product.stock !== undefined && getAvailableCount(product.stock) === 0,
  onUseSuccessor,
}: SupersessionBannerProps): ReactNode {
  const navigation = useAppNavigation();
  const supersession = describeSupersession(product, { isShort, storeName });
  if (!supersession) return null;
  const { title, message, successor, compressorModel: model } = supersession;
  const buttonProps = { size: 'small', icon: 'swap-horiz', variant: isShort ? 'filled' : 'outline' } as const;
  return (
    <Stack>
      <Banner
        tone={isShort ? 'warning' : 'info'}
        message={
          <>
            <AppText weight="bold">{joinIdentifiers(title)}</AppText>
            {`\n${message}`}
          </>
        }
      />
      {successor && onUseSuccessor && (
        <Button
          {...buttonProps}
          label="Use the new part"
          aria-label={`Use the new part, ${successor.partNo}`}
          onPress={() => onUseSuccessor(successor)}
        />
      )}
      {model !== null && isShort && (
        <Button
          {...buttonProps}
          label="See replacements"
          onPress={() => navigation.push('CrossRefResults', { model })}
        />
      )}
    </Stack>
  );
}
