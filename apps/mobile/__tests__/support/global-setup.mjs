import { tsImport } from 'tsx/esm/api';

export default async function setup({ maxWorkers }) {
  // Jest's own transform is for the phone, and cannot load the server's tools.
  const { default: startDemoHost } = await tsImport(
    '../../../../e2e/support/global-setup.ts',
    import.meta.url,
  );
  globalThis.stopDemoHost = await startDemoHost({ workers: maxWorkers });
}
