import { createContext } from 'react';
import type { ScreenTable } from './routes';

export const ScreenTableContext = createContext<Partial<ScreenTable>>({});
