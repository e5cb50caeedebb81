import type { About } from '@edloan/domain/contract';
import type { Clock } from './clock';
import type { Database } from './database/database';
import type { FileStore } from './files/file-store';
import type { CodeSender } from './messages/codes';
import type { NewsSenders } from './messages/news';

/** All that the app touches outside itself. The demo and the tests give it other ones; the routes are the same. */
export interface Services extends Pick<Database, 'db' | 'listen'> {
  files: FileStore;
  sender: CodeSender;
  newsSenders: NewsSenders;
  clock: Clock;
  newCode: () => string;
  about: About;
}
