import { z } from 'zod';

// The web app's Content Security Policy forbids `new Function`, which zod tries when it creates a schema.
z.config({ jitless: true });
