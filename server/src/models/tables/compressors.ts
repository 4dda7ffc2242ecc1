import type {
  CompressorApplication,
  CompressorType,
  MatchDecision,
  Modulation,
  Phase,
} from '@coilside/domain';
import type { CapacityBox, CompressorProfile, ProductNumber } from '@coilside/domain/lookup';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';
import type { Timestamp } from './columnTypes';

export interface CompressorTables {
  compressors: {
    productId: string;
    model: string;
    type: CompressorType | null;
    voltage: string | null;
    phase: Phase | null;
    frequenciesHz: number[] | null;
    rla: number | null;
    lra: number | null;
    oil: string | null;
    runCapacitorMfd: number | null;
    runCapacitorVolts: number | null;
    suctionIn: number | null;
    dischargeIn: number | null;
    connection: string | null;
    heightIn: number | null;
    mountIn: string | null;
    stages: number | null;
    modulation: Modulation | null;
  };
  compressorRatings: {
    productId: string;
    refrigerant: string;
    application: CompressorApplication | null;
    capacityBtuh: number | null;
    evaporatingTempF: number | null;
    condensingTempF: number | null;
    dataSource: string | null;
  };
  crossReferences: {
    sourceModel: string;
    sourceKey: GeneratedAlways<string>;
    replacementId: string;
    matchNotes: Generated<string>;
    dataSource: string | null;
  };
  compressorProfiles: {
    productId: string;
    modelKey: string;
    frameKey: string;
    foldedKey: string;
    lookalikeKey: string;
    profile: JSONColumnType<CompressorProfile>;
  };
  matchDecisions: {
    id: GeneratedAlways<string>;
    sourceModel: string;
    sourceKey: string;
    replacementId: string;
    decision: MatchDecision['decision'];
    reason: string;
    version: Generated<number>;
    updatedAt: Timestamp;
  };
  ratedModelProfiles: { ratingId: string; profile: JSONColumnType<CompressorProfile> };
  compressorNumbers: ProductNumber & { key: string };
  compressorCapacityBoxes: CapacityBox & { productId: string };
}
