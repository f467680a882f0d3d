import { appStore } from './appStore.js';

export const premiumPlatform = { appStore };
