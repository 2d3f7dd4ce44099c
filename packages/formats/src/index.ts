export { escapeHtml, writeTasksHtml } from './export/write-tasks-html';
export { writeTasksCsv } from './export/write-tasks-csv';
