import type {
  CompressorApplication,
  CompressorProfile,
  CompressorType,
  Modulation,
  Phase,
} from '@coilside/domain';
import type { CapacityBox } from '@coilside/domain/matching';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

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
    lookAlikeKey: string;
    profile: JSONColumnType<CompressorProfile>;
  };
  compressorCapacityBoxes: CapacityBox & { productId: string };
}
