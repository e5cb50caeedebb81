import { router } from 'expo-router';

import { customerStore, type StoredFile } from '../storage';

/** A file on this device, or a path on our server, which is fetched for as long as it is on screen. */
export type Viewable = StoredFile | { path: string; name: string };

// Not a route parameter: a link from outside must not choose what is fetched with the customer's token.
const CHOSEN = 'viewer/chosen';

export const chosenFile = () => customerStore.get<Viewable>(CHOSEN);

const viewer = {
  open(file: Viewable): void {
    customerStore.set(CHOSEN, file);
    router.navigate('/viewer');
  },
};

/** Opens a PDF or an image over the current screen. The viewer shows progress and failures itself. */
export const useFileViewer = () => viewer;
