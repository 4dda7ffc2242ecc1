import type { AliasType, ProductKind, StoreClosure, StoreHours, SynonymInput } from '@coilside/domain';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface CatalogTables {
  stores: {
    id: GeneratedAlways<string>;
    code: string;
    name: string;
    street: string;
    city: string;
    state: string;
    zip: string;
    lat: number;
    lng: number;
    phone: string;
    timeZone: string;
    hours: JSONColumnType<StoreHours[], string | undefined>;
    curbsideEnabled: boolean;
    afterHoursPhone: string | null;
    pickupNote: string | null;
    elevationFt: number | null;
    withdrawn: Generated<boolean>;
  };
  storeClosures: {
    id: GeneratedAlways<string>;
    date: string;
    storeId: string | null;
    name: string | null;
    hours: JSONColumnType<StoreClosure['hours'], string | null | undefined, string | null>;
  };
  products: {
    id: GeneratedAlways<string>;
    kind: ProductKind;
    partNo: string;
    partKey: GeneratedAlways<string>;
    mfgPartNo: string | null;
    brand: Generated<string>;
    description: string;
    upc: string | null;
    listPriceCents: number | null;
    category: string | null;
    supersededById: string | null;
    specs: JSONColumnType<Record<string, string>, string | undefined>;
    discontinued: Generated<boolean>;
  };
  productAliases: {
    productId: string;
    alias: string;
    aliasKey: GeneratedAlways<string>;
    type: AliasType | null;
  };
  synonyms: SynonymInput & { id: GeneratedAlways<string>; version: Generated<number> };
  modelComponents: { modelId: string; partId: string; position: Generated<string>; qtyPerUnit: number };
}
