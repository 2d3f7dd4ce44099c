import { fireEvent, screen } from '@testing-library/react-native';

import { buildGroup, buildTask } from '@/test/builders/rows';
import { isEditorOpen, renderEditor, typeText } from '@/test/editor-controls';
import { pickDate } from '@/test/pick-date';
import { flushUpdates, pressControl, renderApp, type RenderedApp } from '@/test/render-app';

describe('routine options', () => {
  test('"Keep on day 31" changes the next three dates', async () => {
    const app = await renderEditor([buildTask({ recurrence: 'monthly', dueDate: '2027-01-31' })]);
    expect(screen.getByText('Then Sun 28 Feb, Sun 28 Mar, Wed 28 Apr')).toBeTruthy();

    await pressControl('Keep on day 31', 'switch');
    expect(screen.getByText('Then Sun 28 Feb, Wed 31 Mar, Fri 30 Apr')).toBeTruthy();
    await pressControl('Save');

    expect(app.getTasks()[0].recurrenceAnchorDay).toBe(31);
  });

  test('a monthly task on the 28th has no option of another rule', async () => {
    await renderEditor([buildTask({ recurrence: 'monthly', dueDate: '2027-01-28' })]);

    expect(screen.queryByText(/^Keep on day/)).toBeNull();
    expect(screen.queryByLabelText('Repeat on')).toBeNull();
    expect(screen.queryByLabelText('Number of days')).toBeNull();
  });

  test('chosen weekdays and an end date change the next dates', async () => {
    await renderEditor([buildTask({ recurrence: 'weekly', dueDate: '2027-01-12' })]);

    await pressControl('Monday', 'checkbox');
    await pressControl('Thursday', 'checkbox');
    await pressControl('More options');
    await pickDate(/^End date:/, '2027-01-20');

    expect(screen.getByText('Then Thu 14 Jan, Mon 18 Jan')).toBeTruthy();
  });

  test('counting from completion dates the successor from today', async () => {
    const app = await renderEditor([buildTask({ recurrence: 'daily', dueDate: '2027-01-05' })]);
    await pressControl('More options');
    await pressControl('Count from the day it’s done', 'switch');
    await pressControl('Save');

    await pressControl('Done: Water the plants', 'checkbox');

    expect(app.getTasks()[1].dueDate).toBe('2027-01-13');
  });

  test('"Skip this one" saves the edits and moves the task without completing it', async () => {
    const app = await renderEditor([buildTask({ recurrence: 'weekly', dueDate: '2027-01-12' })]);
    await typeText('Notes', 'Away');

    await pressControl('Skip this one');

    expect(app.getTasks()).toMatchObject([{ dueDate: '2027-01-19', done: false, notes: 'Away' }]);
  });

  test('a routine shows its last completion', async () => {
    const completedAt = new Date('2027-01-05T23:30:00').toISOString();
    const doneTask = buildTask({ description: 'Earlier', done: true, completedAt });

    await renderEditor([buildTask({ recurrence: 'weekly', seriesId: doneTask.id }), doneTask]);

    expect(screen.getByText('Last done Tue 5 Jan')).toBeTruthy();
  });
});

test('a group that has no chip is chosen from "More…"', async () => {
  const groups = Array.from({ length: 9 }, (_, index) =>
    buildGroup({ name: `Group ${index + 1}` }),
  );
  await renderEditor([buildTask()], groups);

  await pressControl('More…');
  await pressControl('Group 9');

  expect(screen.getByRole('checkbox', { name: 'Group 9' })).toBeChecked();
});

describe('quick add', () => {
  const group = buildGroup({ name: 'Bills' });

  async function renderNewTask(buttonName: string, text: string): Promise<RenderedApp> {
    const tasks = [buildTask({ dueDate: '2027-01-01' })];
    const app = await renderApp({ tasks, groups: [group] });
    await pressControl(buttonName);
    await typeText('Description', text);
    return app;
  }

  test('saves the recognised fields and stays open for the next task', async () => {
    const app = await renderNewTask('Add a task', 'Pay rent 31 Jan monthly #Bills p1');

    await pressControl('Save');

    expect(app.getTasks()[1]).toMatchObject({
      description: 'Pay rent',
      dueDate: '2027-01-31',
      recurrence: 'monthly',
      groupId: group.id,
      priority: 1,
    });
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
  });

  test('adds one task for a double tap', async () => {
    const app = await renderNewTask('Add a task', 'Call Sam');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(app.getTasks()).toHaveLength(2);
  });

  test('puts the text back when the write fails', async () => {
    const app = await renderNewTask('Add a task', 'Call Sam next Friday');
    app.services.storage.shouldFailWrites = true;

    await pressControl('Save');

    expect(screen.getByText('next Friday')).toBeOnTheScreen();
  });

  test('highlights the recognised words', async () => {
    await renderNewTask('Add a task', 'Call Sam next Friday');

    expect(screen.getByText('next Friday')).toHaveStyle({ backgroundColor: '#E1F0F5' });
  });

  test('a pressed chip stays plain text while the user types on', async () => {
    const app = await renderNewTask('Add a task', 'Watch Friday');

    await pressControl(/^Fri 15 Jan\. Keep “Friday”/);
    await typeText('Description', 'Re-watch Friday');
    await pressControl('Save');

    expect(app.getTasks()[1]).toMatchObject({
      description: 'Re-watch Friday',
      dueDate: '2027-01-12',
    });
  });

  test('"More details" opens the editor with the recognised fields', async () => {
    await renderNewTask('Add a task', 'Pay rent 31 Jan');

    await pressControl('More details');

    expect(screen.getByRole('button', { name: 'Due date: Sun 31 Jan 2027' })).toBeTruthy();
  });

  test('a field set by hand wins', async () => {
    const app = await renderNewTask('Add', 'Call Sam');

    await pressControl('Priority 5', 'radio');
    await typeText('Description', 'Call Sam tomorrow p1');
    await pressControl('Save');

    expect(app.getTasks()[1]).toMatchObject({ priority: 5, dueDate: '2027-01-13' });
  });

  test('Cancel discards a typed task after asking', async () => {
    const app = await renderNewTask('Add', 'Call Sam');

    await pressControl('Cancel');
    await pressControl('Discard');

    expect(app.getTasks()).toHaveLength(1);
    expect(isEditorOpen()).toBe(false);
  });

  test('does not read the description of an existing task', async () => {
    const app = await renderEditor([buildTask({ dueDate: '2027-01-12' })]);

    await typeText('Description', 'Call Sam tomorrow');
    await pressControl('Save');

    expect(app.getTasks()[0]).toMatchObject({
      description: 'Call Sam tomorrow',
      dueDate: '2027-01-12',
    });
  });
});
