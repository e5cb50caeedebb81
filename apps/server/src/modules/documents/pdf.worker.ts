export { print as default } from './pdf/print';
