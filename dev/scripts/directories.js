import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');

/** Holds everything that development keeps between runs. Deleting it resets the demo data. */
export const DATA_DIRECTORY = path.join(DEV_DIRECTORY, '.data');
