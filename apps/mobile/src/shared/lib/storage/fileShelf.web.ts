import { DAY_MS } from '@edloan/domain';
import { del, delMany, get, keys, set } from 'idb-keyval';

import { newKey } from '../newKey';
import { customerStore } from './customerStore';
import type { FileLabel, fileShelf as phoneShelf } from './fileShelf';

// Files are too large for sessionStorage, and IndexedDB outlives the tab. So each is encrypted there, with a
// key that only the tab holds.
interface Seal {
  key: JsonWebKey;
  iv: number[];
  /** Its name in IndexedDB: owner/time/random. */
  slot: string;
}

const SEALS = 'seals/';
const CIPHER = 'AES-GCM';
const ABANDONED_AFTER_MS = 30 * DAY_MS;
const objectUrls = new Map<string, string>();

const sealOf = ({ key }: FileLabel) => customerStore.get<Seal>(SEALS + key);
const blobAt = async (uri: string) => (await fetch(uri)).blob();
const dropSlots = async (unwanted: (slot: string) => boolean) =>
  delMany((await keys<string>()).filter(unwanted));

function revoke(key: string) {
  const url = objectUrls.get(key);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(key);
}

export const fileShelf: typeof phoneShelf = {
  async put(owner, label, source) {
    const content = typeof source === 'string' ? await blobAt(source) : new Blob([source]);
    const key = await crypto.subtle.generateKey({ name: CIPHER, length: 256 }, true, ['encrypt']);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const slot = `${owner}/${Date.now()}/${newKey()}`;

    await dropSlots((each) => Date.now() - Number(each.split('/')[1]) > ABANDONED_AFTER_MS);
    await set(slot, await crypto.subtle.encrypt({ name: CIPHER, iv }, key, await content.arrayBuffer()));
    const { k, kty } = await crypto.subtle.exportKey('jwk', key);
    if (!customerStore.set(SEALS + label.key, { key: { k, kty }, iv: [...iv], slot } satisfies Seal)) {
      await del(slot);
      throw new Error('The browser has no room for this file');
    }
    return content.size;
  },

  async uri(_owner, label) {
    const seal = sealOf(label);
    if (!seal) return null;
    if (!objectUrls.has(label.key)) {
      const sealed = await get<ArrayBuffer>(seal.slot);
      if (!sealed) return null;
      const key = await crypto.subtle.importKey('jwk', seal.key, CIPHER, false, ['decrypt']);
      const bytes = await crypto.subtle.decrypt({ name: CIPHER, iv: new Uint8Array(seal.iv) }, key, sealed);
      if (!objectUrls.has(label.key) && sealOf(label)) {
        objectUrls.set(label.key, URL.createObjectURL(new Blob([bytes], { type: label.mime })));
      }
    }
    return objectUrls.get(label.key) ?? null;
  },

  async remove(_owner, label) {
    const seal = sealOf(label);
    revoke(label.key);
    customerStore.remove(SEALS + label.key);
    if (seal) await del(seal.slot);
  },

  async clear(owner) {
    // The same customer may have a draft open in another tab, so only this tab's files go.
    const slots = customerStore.names(SEALS).map((name) => customerStore.get<Seal>(name)?.slot);
    [...objectUrls.keys()].forEach(revoke);
    if (slots.length > 0) await dropSlots((slot) => slot.startsWith(owner) && slots.includes(slot));
  },

  async appendTo(form, { uri, name, mime }) {
    form.append('file', new Blob([await blobAt(uri)], { type: mime }), name);
  },
};
