// The loan's screen on this tab's own stack, so that Back leads to the alert and the inbox.
export { default } from '../../loans/[id]';
