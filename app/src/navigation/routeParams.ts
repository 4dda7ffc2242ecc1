import type { CrossRefQuery } from '@coilside/domain';

// Params are strings because they are part of the URL. A link can hold any text: validate before use.

/** Identifies the compressor to replace, and the unit that it is in. Warranty coverage follows from `serial`. */
export type CrossRefParams = { [Name in Exclude<keyof CrossRefQuery, 'underWarranty'>]?: string } & {
  /** The text that the answer to a `model` question replaced. */
  typedModel?: string;
  /** Answers that are picked but not submitted, as a query string: `voltage=460&phase=3`. */
  draftAnswers?: string;
  serial?: string;
  /** The model number that was entered with `serial` in the warranty lookup. */
  serialModel?: string;
};

/** `plate` is what the user set out to photograph; the photo can show otherwise. */
export type NameplateParams = { plate?: 'compressor' | 'unit' } & Pick<
  CrossRefParams,
  'equipmentId' | 'serial' | 'serialModel'
>;

export type TabParamList = {
  Home: undefined;
  /** `focus` opens the keyboard once; the screen then removes it. */
  Parts: { q?: string; focus?: 'search' } | undefined;
  Calculator: undefined;
  /** What staff search the queue for, and have open beside it. A question covers the order. */
  Orders: { q?: string; orderId?: string; questionId?: string } | undefined;
  More: undefined;
};

export type StackParamList = {
  /** `alternateSerial` is another reading of the same text, which is tried when `serial` has no record. */
  Warranty: { serial?: string; alternateSerial?: string; model?: string } | undefined;
  ModelDetail: { id: string } & Pick<CrossRefParams, 'serial' | 'serialModel'>;
  /** `ownSerial` was on the part's own label; `serial` is that of the unit that the part goes in. */
  PartDetail: { id: string; ownSerial?: string } & CrossRefParams;
  /** The unit applies only while the entered text equals `unitPlate`, so another plate starts without it. */
  CrossRef: (CrossRefParams & { unitPlate?: string }) | undefined;
  CrossRefSpecs: CrossRefParams | undefined;
  CrossRefResults: CrossRefParams | undefined;
  CheckFit: CrossRefParams | undefined;
  ChangeOutKit: { id: string } & CrossRefParams;
  NameplateCamera: NameplateParams | undefined;
  NameplateReview: NameplateParams | undefined;
  Question: { id: string };
  Cart: undefined;
  /** For staff, whose Orders tab is the queue. */
  MyOrders: undefined;
  OrderStatus: { id: string };
  EditOrder: { id: string };
  StaffOrder: { id: string };
  StaffQuestion: { id: string };
  AccountRequests: undefined;
  Notifications: undefined;
  Scan: { returnTo?: 'search' | 'serial' | 'compressor' | 'order' } | undefined;
  Documents: { modelId?: string; modelNo?: string; q?: string } | undefined;
  DocumentViewer: { id: string };
  Stores: undefined;
  StoreDetail: { id: string };
  Promotions: undefined;
  PromotionDetail: { id: string };
  ReadingHistory: undefined;
  Settings: undefined;
  /** For a signed-in user it shows the customer account step. */
  SignIn: undefined;
  NotFound: undefined;
};
