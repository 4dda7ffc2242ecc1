import type { ScreenTable } from './routes';
import * as screenTable from './screenTable';

export const APP_SCREENS: ScreenTable = screenTable;
