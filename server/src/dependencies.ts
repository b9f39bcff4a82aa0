import type { Logger } from 'pino';
import type { Config } from './config.ts';
import type { Database } from './db/index.ts';
import type { Mailer } from './mail/mailer.ts';
import type { Recognizer } from './recognition/recognizer.ts';
import type { TileArchive } from './tiles/openTileArchive.ts';

export interface Dependencies {
  config: Config;
  database: Database;
  mailer: Mailer;
  recognizer: Recognizer;
  logger: Logger;
  /** The street map to serve, if there is one. */
  tileArchive?: TileArchive;
  /** The web export to serve, if there is one. */
  webDirectory?: string;
}
