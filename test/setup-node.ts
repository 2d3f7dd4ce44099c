import { configureGlobal } from 'fast-check';

// A fixed seed makes every property test repeatable.
configureGlobal({ seed: 20_270_112 });
