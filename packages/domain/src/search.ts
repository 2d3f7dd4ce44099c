import type { Group } from './group';
import type { Task } from './task';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;

// Rows are immutable, so an entry is valid for as long as its row exists.
const searchTextCache = new WeakMap<Task, string>();

/** Lower-cases `text` and removes its accents. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  return NON_ASCII_CHARACTER.test(lowerCaseText)
    ? lowerCaseText.normalize('NFD').replace(COMBINING_MARKS, '').replaceAll('’', "'")
    : lowerCaseText;
}

function getSearchText(task: Task): string {
  let searchText = searchTextCache.get(task);
  if (searchText === undefined) {
    searchText = foldText(`${task.description}\n${task.notes}`);
    searchTextCache.set(task, searchText);
  }
  return searchText;
}

/** Keeps the tasks whose description, notes or group name contain every word of `query`. */
export function searchTasks(
  tasks: readonly Task[],
  groups: readonly Group[],
  query: string,
): readonly Task[] {
  const words = new Set(foldText(query).split(/\s+/).filter(Boolean));
  let matchingTasks = tasks;
  for (const word of words) {
    const matchingGroupIds = new Set<string | null>(
      groups.filter((group) => foldText(group.name).includes(word)).map((group) => group.id),
    );
    matchingTasks = matchingTasks.filter(
      (task) => getSearchText(task).includes(word) || matchingGroupIds.has(task.groupId),
    );
  }
  return matchingTasks;
}
