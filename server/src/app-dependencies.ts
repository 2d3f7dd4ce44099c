import type { GeocodeResult } from '@tickover/geocoder';

import type { LogLevel } from './config';
import type { Database } from './database/database';
import type { Mailer } from './mail/mailer';

export interface AppDependencies {
  database: Database;
  mailer: Mailer;
  geocode: (text: string) => Promise<GeocodeResult | null>;
  /** Returns epoch milliseconds. */
  getNow: () => number;
  /** The origin that emails link to. */
  publicUrl: string;
  logLevel: LogLevel;
  /** Receives each log line. The default is standard output. */
  logStream?: { write: (line: string) => void };
  /** The absolute path of the browser build. Without it the server serves only the API. */
  webDirectory?: string;
  /** Other origins whose pages may call the API. */
  corsOrigins?: string[];
  trustedProxies?: string[];
}
