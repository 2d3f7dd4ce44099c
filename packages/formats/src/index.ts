export { type Backup, parseBackup, writeBackup } from './backup/backup-file';
export { planRestore, type RestorePlan } from './backup/plan-restore';
export { writeTasksCsv } from './export/write-tasks-csv';
export { escapeHtml, writeTasksHtml } from './export/write-tasks-html';
export { type DateOrder, FileError, type FileErrorDetails } from './file-error';
export {
  assertFileSize,
  decodeFileText,
  MAX_BACKUP_MEGABYTES,
  MAX_IMPORT_MEGABYTES,
} from './file-text';
export {
  buildImportChange,
  type ImportChange,
  type PreparedTask,
  prepareTask,
  undoImport,
} from './import/import-changes';
export type {
  ImportedTask,
  ImportEntry,
  ImportFormat,
  ImportOptions,
  ImportResult,
  ImportWarning,
  WarningCode,
} from './import/import-types';
export { isSkipCode } from './import/import-types';
export { parseImportFile } from './import/parse-import-file';
export { type ImportPlan, planImport } from './import/plan-import';
