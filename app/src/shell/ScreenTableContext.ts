import { createContext } from 'react';
import type { ScreenTable } from '../navigation/routes';

export const ScreenTableContext = createContext<Partial<ScreenTable>>({});
