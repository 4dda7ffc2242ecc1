import { type WarrantyQuery, type WarrantyRecord, warrantyRecordSchema } from '@coilside/domain';

export interface WarrantySource {
  /** Resolves to null when the source has no record, and rejects when it fails. */
  findRecord(query: WarrantyQuery): Promise<WarrantyRecord | null>;
}

export function createHttpWarrantySource(apiUrl: string, apiKey?: string, timeoutMs = 8000): WarrantySource {
  return {
    async findRecord({ serial, model = '' }) {
      const url = new URL(apiUrl);
      url.searchParams.set('serial', serial);
      url.searchParams.set('model', model);
      const response = await fetch(url, {
        headers: { Accept: 'application/json', ...(apiKey && { Authorization: `Bearer ${apiKey}` }) },
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (response.status === 200) return warrantyRecordSchema.parse(await response.json());
      await response.body?.cancel();
      if (response.status === 404) return null;
      throw new Error(`The warranty source returned status ${response.status}`);
    },
  };
}
