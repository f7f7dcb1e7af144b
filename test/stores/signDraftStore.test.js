import { createSignDraftStore } from '../../stores/signDraftStore';
import { createSign, createSigns, FIVE_LINES } from '../support/signs';
import { loadSignStore } from './signStoreSetup';

beforeEach(() => jest.useFakeTimers());

/** The draft starts on the newest of `signs`, or on a new sign. */
async function loadDraft(signs = [createSign()]) {
  const { signStore, ...storageReaders } = await loadSignStore(signs);
  const { getState } = createSignDraftStore(signStore);
  return { getDraft: getState, signActions: signStore.getState(), ...storageReaders };
}

describe('autosave', () => {
  test.each([
    [999, 'GO TEAM'],
    [1000, 'GOAL']
  ])('%i ms after the last edit the stored text is %s', async (delayMs, expectedText) => {
    const { getDraft, readStoredSigns } = await loadDraft();

    getDraft().setText('GO');
    jest.advanceTimersByTime(500);
    getDraft().setText('GOAL');
    jest.advanceTimersByTime(delayMs);

    expect(readStoredSigns()).toMatchObject([{ lines: [expectedText] }]);
  });

  test('creates a new sign only once', async () => {
    const { getDraft, readStoredSigns } = await loadDraft([]);

    for (const text of ['GO', 'GOAL']) {
      getDraft().setText(text);
      jest.runAllTimers();
    }

    expect(readStoredSigns()).toMatchObject([{ lines: ['GOAL'] }]);
  });

  test('stores pasted text normalised', async () => {
    const { getDraft, readStoredSigns } = await loadDraft();

    getDraft().setText('GO\tTEAM\r\nGO\u00A0ON\r\n');
    jest.runAllTimers();

    expect(readStoredSigns()).toMatchObject([{ lines: ['GO TEAM', 'GO ON'] }]);
  });

  test('leaves the typed text as it is', async () => {
    const { getDraft } = await loadDraft();

    getDraft().setText('GO \n');
    jest.runAllTimers();

    expect(getDraft().text).toBe('GO \n');
  });

  test('is flushed when another sign is opened', async () => {
    const { getDraft, readStoredSigns } = await loadDraft(createSigns(2));

    getDraft().setText('GOAL');
    getDraft().openDraft('sign-2');

    expect(readStoredSigns()).toMatchObject([{ lines: ['GOAL'] }, { lines: ['SIGN 2'] }]);
  });

  test('does not touch a sign that was only opened', async () => {
    const { getDraft, readStoredSigns } = await loadDraft();

    getDraft().saveDraft();

    expect(readStoredSigns()).toEqual([createSign()]);
  });
});

describe('invalid text', () => {
  test('a styled new sign without text is not saved', async () => {
    const { getDraft, readStoredSigns } = await loadDraft([]);

    getDraft().updateStyle({ dotStyle: 'star' });
    getDraft().setText(' \n');
    jest.runAllTimers();

    expect(readStoredSigns()).toEqual([]);
  });

  test.each([
    ['empty', ''],
    ['too long', 'A'.repeat(501)],
    ['five lines', FIVE_LINES]
  ])(
    'a style is saved with the last valid text while the text is %s',
    async (_description, text) => {
      const { getDraft, readStoredSigns } = await loadDraft();

      getDraft().setText(text);
      getDraft().updateStyle({ speed: 9 });
      jest.runAllTimers();

      expect(readStoredSigns()).toMatchObject([{ lines: ['GO TEAM'], speed: 9 }]);
      expect(getDraft().text).toBe(text);
    }
  );
});

describe('over-limit text', () => {
  async function autosaveText(text) {
    const loadedDraft = await loadDraft();
    loadedDraft.getDraft().setText(text);
    jest.runAllTimers();
    return loadedDraft;
  }

  test('is stored apart from its sign', async () => {
    const { readStoredDrafts } = await autosaveText(FIVE_LINES);

    expect(readStoredDrafts()).toMatchObject([{ signId: 'sign-1', text: FIVE_LINES }]);
  });

  test('is stored up to 250,000 code units', async () => {
    const { readStoredDrafts } = await autosaveText('A'.repeat(250001));

    expect(readStoredDrafts()[0].text).toHaveLength(250000);
  });

  test.each([
    ['it is shortened', ({ getDraft }) => getDraft().setText('GOAL')],
    ['it is discarded', ({ getDraft }) => getDraft().revertText()],
    ['its sign is deleted', ({ signActions }) => signActions.deleteSign('sign-1')]
  ])('is removed from storage when %s', async (_description, applyChange) => {
    const loadedDraft = await autosaveText(FIVE_LINES);

    applyChange(loadedDraft);
    await jest.runAllTimersAsync();

    expect(loadedDraft.readStoredDrafts()).toEqual([]);
  });
});

describe('insertion', () => {
  test.each([
    ['appends before the field has had a cursor', null, 'GO TEAM⭐'],
    ['inserts at the cursor', { start: 2, end: 2 }, 'GO⭐ TEAM'],
    ['replaces the selection', { start: 0, end: 2 }, '⭐ TEAM']
  ])('%s', async (_description, selection, expectedText) => {
    const { getDraft } = await loadDraft();

    getDraft().setSelection(selection);
    getDraft().insertText('⭐');

    expect(getDraft().text).toBe(expectedText);
  });

  test('moves the cursor behind the inserted text', async () => {
    const { getDraft } = await loadDraft();

    getDraft().setSelection({ start: 0, end: 0 });
    getDraft().insertText('🎉');
    getDraft().insertText('{Crown}');

    expect(getDraft().text).toBe('🎉{Crown}GO TEAM');
  });
});

describe('a change outside the editor', () => {
  test('replaces the text of the open sign', async () => {
    const { getDraft, signActions } = await loadDraft();

    signActions.replaceSignLines('sign-1', ['GO {Tiara}']);

    expect(getDraft().text).toBe('GO {Tiara}');
  });

  test('is not overwritten by a pending autosave', async () => {
    const { getDraft, signActions, readStoredSigns } = await loadDraft();

    getDraft().updateStyle({ speed: 9 });
    signActions.replaceSignLines('sign-1', ['GO {Tiara}']);
    jest.runAllTimers();

    expect(readStoredSigns()).toMatchObject([{ lines: ['GO {Tiara}'], speed: 9 }]);
  });

  test('a deleted sign is not restored by a pending autosave', async () => {
    const { getDraft, signActions, readStoredSigns } = await loadDraft(createSigns(2));

    getDraft().setText('GOAL');
    signActions.deleteSign('sign-1');
    jest.runAllTimers();

    expect(readStoredSigns()).toMatchObject([{ lines: ['SIGN 2'] }]);
  });
});
