import { secrets } from '../storage/secrets';

/** Customers' random ids, kept outside their stores so that the list can be read with none open. */
function customerList(name: string) {
  const all = (): string[] => secrets.get(name)?.split(' ') ?? [];
  function save(ids: string[]) {
    try {
      if (ids.length > 0) secrets.set(name, ids.join(' '));
      else secrets.remove(name);
    } catch {
      // A keystore that fails must stop neither a start nor a sign-out.
    }
  }
  return {
    all,
    add(id: string): void {
      if (!all().includes(id)) save([...all(), id]);
    },
    remove(id: string): void {
      if (all().includes(id)) save(all().filter((each) => each !== id));
    },
  };
}

/** Whose data is on this device: the last customer's, and the drafts of any who were here before. */
export const heldCustomers = customerList('held-customers');

/** Who has signed out without the server having heard of it. */
export const unreportedSignOuts = customerList('unreported-sign-outs');
