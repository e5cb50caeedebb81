import { apiClient } from './api';

const host = () => apiClient(process.env.DEMO_HOST_URL!);

/** Gives the address of a demo with the sample book afresh. */
export const openDemo = async (): Promise<string> => (await host().post('/open')).url;

export const closeDemo = (url: string): Promise<unknown> => host().post('/close', { url });
