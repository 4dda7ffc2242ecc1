import { type Product, productSchema } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { useParams } from 'react-router';
import { Badge } from '../../components/Badge';
import { Button, ButtonLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ImportNotice } from '../../components/ImportNotice';
import { Page } from '../../components/Page';
import { PendingPage } from '../../components/PendingPage';
import { api } from '../../lib/api';
import { buildReviewPath } from '../../lib/buildReviewPath';
import { useApiQuery } from '../../lib/queries';
import { AliasesCard } from './AliasesCard';
import { DocumentsCard } from './DocumentsCard';
import { PRODUCT_KIND_LABELS } from './labels';

function DetailsCard({ product }: { product: Product }): ReactElement {
  const details = Object.entries({
    Kind: PRODUCT_KIND_LABELS[product.kind],
    Brand: product.brand,
    "Manufacturer's number": product.mfgPartNo,
    UPC: product.upc,
    'Replaced by': product.successor?.partNo,
    ...product.specs,
  }).filter(([, value]) => value);
  return (
    <Card isFlush title="Details" description="From your imports.">
      <dl>
        {details.map(([label, value]) => (
          <div key={label} className="flex justify-between gap-4 border-t px-5 py-2.5 wrap-anywhere">
            <dt className="text-secondary">{label}</dt>
            <dd className="text-right font-bold text-heading">{value}</dd>
          </div>
        ))}
      </dl>
    </Card>
  );
}

/** `product` is as it was when the dialog opened, so that a refetch cannot reverse what the button does. */
function DiscontinuationDialog({ product, onClose }: { product: Product; onClose(): void }): ReactElement {
  const { id, partNo, discontinued } = product;
  const verb = discontinued ? 'Restore' : 'Discontinue';
  return (
    <ConfirmDialog
      title={`${verb} ${partNo}?`}
      confirmLabel={`${verb} product`}
      successMessage={`${verb}d ${partNo}`}
      onConfirm={() => api.put(`/admin/products/${id}/discontinued`, { discontinued: !discontinued })}
      onClose={onClose}
    >
      <p>
        {discontinued
          ? 'The app will no longer mark it as discontinued.'
          : 'Technicians can still order what is in stock, but cannot backorder it. You can restore it later.'}
      </p>
      <ImportNotice kind="products">
        that lists this product and has a Discontinued column overwrites this.
      </ImportNotice>
    </ConfirmDialog>
  );
}

export function ProductPage(): ReactElement {
  const { id = '' } = useParams();
  const query = useApiQuery(`/products/${encodeURIComponent(id)}`, productSchema);
  const [confirmedProduct, setConfirmedProduct] = useState<Product>();
  const product = query.data;
  if (!product) return <PendingPage title="Product" query={query} />;
  return (
    <Page
      title={product.partNo}
      subtitle={product.description}
      badge={product.discontinued && <Badge tone="danger">Discontinued</Badge>}
      actions={
        <>
          {product.compressorModel && (
            <ButtonLink to={buildReviewPath({ model: product.compressorModel })}>Review matches</ButtonLink>
          )}
          <Button onClick={() => setConfirmedProduct(product)}>
            {product.discontinued ? 'Restore' : 'Discontinue'}
          </Button>
        </>
      }
    >
      <div className="grid items-start gap-4 xl:grid-cols-[minmax(0,1fr)_21rem]">
        <div className="flex min-w-0 flex-col gap-4">
          <AliasesCard product={product} />
          <DocumentsCard product={product} />
        </div>
        <DetailsCard product={product} />
      </div>
      {confirmedProduct && (
        <DiscontinuationDialog product={confirmedProduct} onClose={() => setConfirmedProduct(undefined)} />
      )}
    </Page>
  );
}
