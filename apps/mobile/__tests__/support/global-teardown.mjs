export default () => globalThis.stopDemoHost();
