import type { ScreenTable } from '../navigation/routes';
import * as screenTable from './screenTable';

export const APP_SCREENS: ScreenTable = screenTable;
