import { createNotesDraftStore } from '@/components/note-pad/notes-draft-store';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('keeps text that is typed while an earlier draft is being stored', async () => {
  const store = createNotesDraftStore(async () => true);
  store.getState().editDraft('First');

  const save = store.getState().saveDraft();
  store.getState().editDraft('First and second');
  await save;

  expect(store.getState().draft).toBe('First and second');
});

test('removes characters that storage would refuse', () => {
  const store = createNotesDraftStore(async () => true);

  store.getState().editDraft('a\0b');

  expect(store.getState().draft).toBe('ab');
});

test('does not save a discarded draft', () => {
  const saveNotes = jest.fn();
  const store = createNotesDraftStore(saveNotes);
  store.getState().editDraft('Draft');

  store.getState().discardDraft();
  jest.runAllTimers();

  expect(saveNotes).not.toHaveBeenCalled();
});
