import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from './common';
import { crossRefQuerySchema } from './crossrefQuery';
import { substituteQuoteSchema } from './orderLine';
import { stockedProductSchema } from './product';
import { serialSchema } from './warranty';

export const PHOTO_RETENTION_DAYS = 30;
export const MAX_REPLY_NOTE_LENGTH = 500;

/** A cross-reference query that may lack both model and capacity, since a photo can stand in for them. */
const questionLookupSchema = z.object(crossRefQuerySchema.shape);

export const askCounterQuerySchema = questionLookupSchema.extend({
  storeId: idSchema,
  warrantySerial: serialSchema.optional(),
});
export type AskCounterQuery = z.infer<typeof askCounterQuerySchema>;

/** A part, graded against the compressor of a question. Its stock is that of the question's store. */
export const proposedPartSchema = substituteQuoteSchema
  .pick({ fit: true, exclusionReasons: true })
  .extend({
    product: stockedProductSchema,
    /** Such a part cannot be proposed. In a reply, it means that the catalog has changed since. */
    failsRefrigerantOrSupply: z.boolean(),
  })
  .meta({ id: 'ProposedPart' });
export type ProposedPart = z.infer<typeof proposedPartSchema>;

export const counterQuestionSummarySchema = z.object({
  id: idSchema,
  store: z.object({ id: idSchema, name: z.string(), phone: z.string() }),
  customer: z.object({ name: z.string(), phone: z.string().nullable(), accountName: z.string() }),
  lookup: questionLookupSchema,
  warrantySerial: z.string().nullable(),
  hasPhoto: z.boolean(),
  /** Rises with each reply. */
  version: z.int(),
  createdAt: timestampSchema,
  repliedAt: timestampSchema.nullable(),
  replyNote: z.string(),
});
export type CounterQuestionSummary = z.infer<typeof counterQuestionSummarySchema>;

export const counterQuestionSchema = counterQuestionSummarySchema
  .extend({ replyPart: proposedPartSchema.nullable() })
  .meta({ id: 'CounterQuestion' });
export type CounterQuestion = z.infer<typeof counterQuestionSchema>;

export const proposedPartQuerySchema = z.object({ productId: idSchema });

export const counterReplySchema = z
  .object({
    productId: idSchema.nullish(),
    note: createTextSchema(MAX_REPLY_NOTE_LENGTH).default(''),
    version: z.int(),
  })
  .refine(({ productId, note }) => Boolean(productId || note), {
    path: ['note'],
    message: 'Choose a part, or write a note',
  });
export type CounterReply = z.infer<typeof counterReplySchema>;
