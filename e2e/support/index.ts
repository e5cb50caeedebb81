export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility';
export { apiClient, type Api } from './api';
export type { Demo } from './demos';
export { test } from './fixtures';
export { makePdf, pdfFile } from './pdf';
export { BORROWER, DEMO_CODE, STAFF } from './sessions';
export { signIn } from './sign-in';
export { storedText, untilFetchedAhead } from './saved-data';
