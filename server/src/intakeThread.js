import { workerData } from 'node:worker_threads';
import { openSqlite } from './db/sqlite.js';
import { serveWrites } from './db/writerThread.js';
import { storeRecord } from './features/arrivals/intakeService.js';
import { storePhotoReceipt } from './features/arrivals/photoService.js';
import { storePing } from './features/keys/service.js';

// Every write that is given to `db.writeApart`. With SQLite they run here, so that their
// statements, commits and checkpoints cost the main thread nothing.
serveWrites(await openSqlite(workerData.file), { storeRecord, storePhotoReceipt, storePing });
