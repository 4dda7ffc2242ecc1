import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { z } from 'zod';

// Creating a schema otherwise tries eval, which the Content-Security-Policy forbids. So the schemas load afterwards.
z.config({ jitless: true });

void import('./shell/App').then(({ App }) =>
  createRoot(document.getElementById('root') as HTMLElement).render(
    <StrictMode>
      <App />
    </StrictMode>,
  ),
);
