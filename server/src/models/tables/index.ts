import type { AccountTables } from './accounts';
import type { AdminTables } from './admin';
import type { CatalogTables } from './catalog';
import type { CompressorTables } from './compressors';
import type { ContentTables } from './content';
import type { CounterQuestionTables } from './counterQuestions';
import type { InventoryTables } from './inventory';
import type { OrderTables } from './orders';
import type { OverviewTables } from './overview';

export type Tables = AccountTables &
  AdminTables &
  CatalogTables &
  CompressorTables &
  ContentTables &
  CounterQuestionTables &
  InventoryTables &
  OrderTables &
  OverviewTables;
