import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Group, Task } from '@tickover/domain';

import { flushUpdates, pressControl, renderApp, type RenderedApp } from './render-app';

/** Renders the app and opens the editor from the row of the first of `tasks`. */
export async function renderEditor(tasks: Task[], groups: Group[] = []): Promise<RenderedApp> {
  const app = await renderApp({ tasks, groups });
  await pressControl(new RegExp(`^${tasks[0].description},`));
  return app;
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function chooseRecurrence(label: string): Promise<void> {
  await pressControl(/^Repeat:/);
  await pressControl(label, 'radio');
}

/** Runs an event from outside the UI, and waits for the result to render. */
export async function runAndFlush(action: () => unknown): Promise<void> {
  await act(async () => void (await action()));
  await flushUpdates();
}

export function isEditorOpen(): boolean {
  return screen.queryByLabelText('Description') !== null;
}
