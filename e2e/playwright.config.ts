import { defineConfig } from '@playwright/test';
import { baseConfig } from './baseConfig';

export default defineConfig(baseConfig, { testMatch: '*.spec.ts' });
