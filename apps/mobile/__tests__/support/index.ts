export { BORROWER, DEMO_CODE, STAFF } from '../../../../e2e/support/sessions';
export * from './app';
export { withDemo } from './demo';
export { phone } from './phone';
