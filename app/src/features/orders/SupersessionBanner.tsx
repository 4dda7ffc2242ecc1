import { describeSupersession, isOutOfStock, type StockedProduct } from '@coilside/domain';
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

/** Says that `product` is discontinued or superseded. It renders nothing for a current product. */
export function SupersessionNotice({
  product,
  storeName,
  isShort = isOutOfStock(product),
  onOpenSuccessor,
}: Omit<SupersessionBannerProps, 'onUseSuccessor'> & {
  onOpenSuccessor?: (successor: StockedProduct) => void;
}): ReactNode {
  const supersession = describeSupersession(product, { isShort, storeName });
  if (!supersession) return null;
  const { title, message, successor } = supersession;
  return (
    <Banner
      tone={isShort ? 'warning' : 'info'}
      message={
        <>
          <AppText weight="bold">{joinIdentifiers(title)}</AppText>
          {`\n${message}`}
        </>
      }
      {...(successor && onOpenSuccessor ? { onPress: () => onOpenSuccessor(successor) } : {})}
    />
  );
}

/** A `SupersessionNotice` with the button that replaces `product` in an order. */
export function SupersessionBanner({
  product,
  storeName,
  isShort = isOutOfStock(product),
  onUseSuccessor,
}: SupersessionBannerProps): ReactNode {
  const navigation = useAppNavigation();
  const supersession = describeSupersession(product, { isShort, storeName });
  if (!supersession) return null;
  const { successor, compressorModel: model } = supersession;
  const buttonProps = { size: 'small', icon: 'swap-horiz', variant: isShort ? 'filled' : 'outline' } as const;
  return (
    <Stack>
      <SupersessionNotice product={product} storeName={storeName} isShort={isShort} />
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
