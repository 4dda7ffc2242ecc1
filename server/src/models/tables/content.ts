import type { DocumentType } from '@coilside/domain';
import type { Generated, GeneratedAlways } from 'kysely';

export interface ContentTables {
  documents: {
    id: GeneratedAlways<string>;
    sourcePath: string;
    title: string;
    type: DocumentType;
    fileName: string;
    sizeKb: number;
    withdrawn: Generated<boolean>;
  };
  documentModels: { modelId: string; documentId: string };
  promotions: {
    id: GeneratedAlways<string>;
    code: string;
    title: string;
    body: string;
    imageFileName: string | null;
    storeIds: Generated<string[]>;
    validFrom: string;
    validTo: string;
    /** An SQL numeric, which pg reads as text. */
    discountPercent: string | number | null;
    sendsNotification: Generated<boolean>;
    withdrawn: Generated<boolean>;
  };
  promotionProducts: { promotionId: string; productId: string };
  promotionDeliveries: { promotionId: string; userId: string };
}
