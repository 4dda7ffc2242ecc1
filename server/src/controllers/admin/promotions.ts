import { formatCount, type List, type PageQuery } from '@coilside/domain';
import {
  CREATED_PROMOTION_PREFIX,
  getPromotionStatus,
  MAX_PROMOTION_PRODUCT_COUNT,
  type NewPromotion,
  type PricePreview,
  type PricePreviewQuery,
  type PromotionDetail,
  type PromotionEdit,
  type PromotionInput,
  type PromotionOptions,
  type PromotionSummary,
} from '@coilside/domain/admin';
import { max } from 'date-fns/max';
import { omit, xor } from 'es-toolkit';
import { ApiError, createNotFoundError } from '../../ApiError';
import { selectCategories, selectCategoryProductIds } from '../../models/catalogProducts';
import {
  countSubscribers,
  findPromotionDetail,
  insertPromotion,
  lockPromotion,
  replacePromotionProducts,
  selectPricePreviews,
  selectPromotionSummaries,
  selectRecentImages,
  updatePromotion,
} from '../../models/managedPromotions';
import { selectStores } from '../../models/stores';
import { createPage } from '../pagination';
import { runAuditedChange } from './audit';
import { describeChangedFields, describeChangedList, summarizeChanges } from './changeSummaries';
import type { ManagerContext } from './context';
import { assertIdsExist } from './references';
import { getStoredFile } from './storedFiles';
import { addVersion, assertVersion } from './versions';

const RECENT_IMAGE_COUNT = 3;
/** On the same date in every time zone from Hawaii to Puerto Rico. */
const MIDDAY_UTC = 'T18:00:00Z';

const FIELD_LABELS = {
  title: 'title',
  discountPercent: 'discount percent',
  validFrom: 'start',
  validTo: 'end',
  sendsNotification: 'notification',
  withdrawn: 'draft',
};

export async function listManagedPromotions(
  { database, clock }: ManagerContext,
  query: PageQuery,
): Promise<List<PromotionSummary>> {
  const stores = await selectStores(database);
  const promotions = (await selectPromotionSummaries(database, query)).map((row) => ({
    ...omit(row, ['withdrawn']),
    status: getPromotionStatus(row, stores, clock.getTime()),
  }));
  return createPage(promotions, query.limit);
}

export async function getManagedPromotion(
  { database, clock }: ManagerContext,
  promotionId: string,
): Promise<PromotionDetail> {
  const row = await findPromotionDetail(database, promotionId);
  if (!row) throw createNotFoundError('Promotion', promotionId);
  return {
    ...addVersion(row),
    status: getPromotionStatus(row, await selectStores(database), clock.getTime()),
  };
}

async function assertReferences(
  context: ManagerContext,
  input: PromotionInput,
  storedImageFileName: string | null = null,
): Promise<void> {
  await assertIdsExist(context.database, 'products', input.productIds);
  await assertIdsExist(context.database, 'stores', input.storeIds);
  if (input.imageFileName && input.imageFileName !== storedImageFileName)
    await getStoredFile(context, 'image', input.imageFileName);
}

export function createPromotion(context: ManagerContext, input: NewPromotion): Promise<PromotionDetail> {
  const { creationKey, productIds, ...values } = input;
  return runAuditedChange(
    context,
    async (database) => {
      await assertReferences({ ...context, database }, input);
      const promotion = await insertPromotion(database, {
        ...values,
        code: `${CREATED_PROMOTION_PREFIX}${creationKey}`,
      });
      if (!promotion)
        throw new ApiError(409, 'already_created', 'This promotion is already saved. Open it from the list.');
      await replacePromotionProducts(database, promotion.id, productIds);
      return getManagedPromotion({ ...context, database }, promotion.id);
    },
    ({ withdrawn, title, discountPercent, productCount, validFrom, validTo }) =>
      `${withdrawn ? 'Drafted' : 'Published'} promotion "${title}": ${discountPercent ? `${discountPercent}% off ` : ''}` +
      `${formatCount(productCount, 'part')}, ${validFrom} to ${validTo}`,
  );
}

export async function editPromotion(
  context: ManagerContext,
  promotionId: string,
  input: PromotionEdit,
): Promise<PromotionDetail> {
  const { version, productIds, ...values } = input;
  const result = await runAuditedChange(
    context,
    async (database) => {
      const transactionContext = { ...context, database };
      await lockPromotion(database, promotionId);
      const stored = await getManagedPromotion(transactionContext, promotionId);
      assertVersion(stored, version);
      await assertReferences(transactionContext, input, stored.imageFileName);
      await updatePromotion(database, promotionId, values);
      await replacePromotionProducts(database, promotionId, productIds);
      return { stored, edited: await getManagedPromotion(transactionContext, promotionId) };
    },
    ({ stored, edited }) =>
      summarizeChanges(`promotion "${stored.title}"`, [
        ...describeChangedFields(stored, edited, FIELD_LABELS),
        stored.body !== edited.body && 'message',
        stored.imageFileName !== edited.imageFileName && 'image',
        xor(stored.storeIds, edited.storeIds).length > 0 &&
          `now at ${edited.storeIds.length > 0 ? formatCount(edited.storeIds.length, 'store') : 'all stores'}`,
        ...describeChangedList(stored.productIds, edited.productIds, 'part'),
      ]),
  );
  return result.edited;
}

export async function getPromotionOptions({ database }: ManagerContext): Promise<PromotionOptions> {
  return {
    images: await selectRecentImages(database, RECENT_IMAGE_COUNT),
    categories: await selectCategories(database),
    subscriberCount: await countSubscribers(database),
  };
}

/** Returns one id more than a promotion can list, so that too large a category is never cut short unnoticed. */
export async function listCategoryProductIds(
  { database }: ManagerContext,
  category: string,
): Promise<List<string>> {
  return { items: await selectCategoryProductIds(database, category, MAX_PROMOTION_PRODUCT_COUNT + 1) };
}

export async function previewPrices(
  { database, clock }: ManagerContext,
  query: PricePreviewQuery,
): Promise<List<PricePreview>> {
  const time = max([clock.getTime(), ...(query.validFrom ? [`${query.validFrom}${MIDDAY_UTC}`] : [])]);
  return { items: await selectPricePreviews(database, query, time) };
}
