// The only module that the screens load on demand. With one entry for both, the bundler keeps
// @tickover/formats in their chunk, and out of the shared chunk that loads at start.
export { BackupView } from './backup-view';
export { ImportView } from './import-view';
