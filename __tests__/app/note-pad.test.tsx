import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MAX_NOTES_LENGTH } from '@tickover/domain';
import { ScrollView } from 'react-native';

import { NOTE_LINE_HEIGHT } from '@/constants/note-pad';
import { buildTask } from '@/test/builders/rows';
import { createFakeServices } from '@/test/fakes/fake-services';
import { flushUpdates, pressControl, renderApp, type RenderedApp } from '@/test/render-app';

async function openNotePad(notes: string, services = createFakeServices()): Promise<RenderedApp> {
  const app = await renderApp({ tasks: [buildTask({ description: 'Dentist', notes })], services });
  await pressControl(/ notes: Dentist$/);
  return app;
}

function typeNotes(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Notes'), text);
}

async function deleteTask(app: RenderedApp): Promise<void> {
  await act(() => app.stores.taskActions.deleteTasks([app.getTasks()[0].id]));
}

describe('saving', () => {
  test('saves once after a pause in typing', async () => {
    const app = await openNotePad('');
    const { writes } = app.services.storage;
    writes.length = 0;

    typeNotes('Bring');
    typeNotes('Bring the form');
    await waitFor(() => expect(app.getTasks()[0].notes).toBe('Bring the form'));
    await screen.findByText(/· Saved$/);

    expect(writes).toHaveLength(1);
  });

  test('saves when the app goes to the background', async () => {
    const app = await openNotePad('');
    typeNotes('Bring the form');

    act(() => app.services.appLifecycle.setActive(false));
    await flushUpdates();

    expect(app.getTasks()[0].notes).toBe('Bring the form');
  });

  test('saves on close, and the List shows the notes', async () => {
    await openNotePad('');
    typeNotes('Bring the form');

    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Open notes: Dentist' })).toBeOnTheScreen();
  });

  test('keeps text over the limit unsaved, and names the limit', async () => {
    const app = await openNotePad('');
    const text = 'a'.repeat(MAX_NOTES_LENGTH + 1);
    typeNotes(text);

    await pressControl('Done');

    expect(screen.getByText(/up to 20,000 characters/)).toBeOnTheScreen();
    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(app.getTasks()[0].notes).toBe('');
  });
});

describe('a failed save', () => {
  async function failToSave(): Promise<RenderedApp> {
    const app = await openNotePad('');
    app.services.storage.shouldFailWrites = true;
    typeNotes('Bring the form');
    await pressControl('Done');
    return app;
  }

  test('keeps the text, and "Try again" stores it', async () => {
    const app = await failToSave();
    expect(screen.getByText(/Your text is still here/)).toBeOnTheScreen();
    app.services.storage.shouldFailWrites = false;

    await pressControl('Try again');

    expect(app.getTasks()[0].notes).toBe('Bring the form');
  });

  test('closes the Note Pad only after "Discard"', async () => {
    await failToSave();

    await pressControl('Back');
    await pressControl('Keep editing');
    expect(screen.getByText('Bring the form')).toBeOnTheScreen();
    await pressControl('Back');
    await pressControl('Discard');

    expect(screen.getByRole('button', { name: 'Add notes: Dentist' })).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('a tap on a line puts the caret at the end of that line', async () => {
    await openNotePad('First\nSecond\nThird');

    fireEvent.press(screen.getByText('Second'));

    expect(screen.getByLabelText('Notes')).toHaveProp('selection', { start: 12, end: 12 });
  });

  test('scrolls to the caret when the keyboard reduces the height', async () => {
    await openNotePad('');
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
    const resize = (testID: string, height: number): void =>
      fireEvent(screen.getByTestId(testID, { includeHiddenElements: true }), 'layout', {
        nativeEvent: { layout: { height } },
      });
    resize('note-paper', 700);
    resize('text-before-caret', 500);

    resize('note-paper', 300);

    const [[{ y }]] = scrollTo.mock.calls as [{ y: number }][];
    expect(y).toBeGreaterThanOrEqual(500 - 300 + NOTE_LINE_HEIGHT);
  });
});

describe('tappable text', () => {
  test('a web link opens', async () => {
    const app = await openNotePad('Book at https://example.com/book today');

    await pressControl('https://example.com/book', 'link');

    expect(app.services.openedLinks).toEqual(['https://example.com/book']);
  });

  test("text that the platform's detector flags is a link", async () => {
    const services = createFakeServices();
    services.platformAddresses.push('Rose Cottage, Usk');

    await openNotePad('Meet at Rose Cottage, Usk', services);

    expect(screen.getByRole('link', { name: 'Rose Cottage, Usk' })).toBeOnTheScreen();
  });
});

describe('a deleted task', () => {
  test('is reported', async () => {
    const app = await openNotePad('Bring the form');

    await deleteTask(app);

    expect(screen.getByText('Task not found')).toBeOnTheScreen();
  });

  test('leaves unsaved text on the screen', async () => {
    const app = await openNotePad('');
    typeNotes('Bring the form');

    await deleteTask(app);
    await pressControl('Done');

    expect(screen.getByText(/This task has been deleted/)).toBeOnTheScreen();
    expect(screen.getByText('Bring the form')).toBeOnTheScreen();
  });
});
