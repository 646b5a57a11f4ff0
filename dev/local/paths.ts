import { join, resolve } from 'node:path';

export const PROJECT_DIRECTORY = resolve(__dirname, '..', '..');
export const CACHE_DIRECTORY = join(PROJECT_DIRECTORY, '.cache');
export const EXPO_CLI = require.resolve('expo/bin/cli');
