import { config } from 'zod';

// The content policy forbids the code that zod would generate. This must run before any schema.
config({ jitless: true });
