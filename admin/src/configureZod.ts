import * as z from 'zod';

// The content security policy forbids `eval`. This must run before any schema is created.
z.config({ jitless: true });
