import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config.ts';

export default defineConfig(baseConfig, { testDir: '.', testMatch: 'captureScreens.ts', timeout: 900_000 });
