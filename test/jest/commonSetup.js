import { configureGlobal } from 'fast-check';

// Property tests are seeded, so a failure reproduces.
configureGlobal({ seed: 20270108 });
