import { z } from 'zod';
import { createMemoryStorage } from '../../test/support/device/memoryStorage';
import { createEntryStorage } from './entryStorage';

const noteSchema = z.object({ text: z.string() });

describe('entry storage', () => {
  it('reads an entry of format version 1', async () => {
    const storage = createMemoryStorage();
    await storage.setItem('user:a:note:1', '{"formatVersion":1,"value":{"text":"Hello"}}');

    expect(await createEntryStorage(storage, 'user:a').readEntry('note:1', noteSchema)).toEqual({
      text: 'Hello',
    });
  });

  it("hides another namespace's entries", async () => {
    const storage = createMemoryStorage();
    await createEntryStorage(storage, 'user:a').writeEntry('note:1', { text: 'Private' });

    const { entries } = await createEntryStorage(storage, 'user:b').readEntries('note:', noteSchema);

    expect(entries).toEqual([]);
  });

  it.each([
    ['truncated', '{"formatVersion":1,"val'],
    ['of another shape', '{"formatVersion":1,"value":{"text":5}}'],
    ['of a later format version', '{"formatVersion":2,"value":{"text":"Hello"}}'],
  ])('keeps an entry that is %s and reads the others', async (_, storedText) => {
    const storage = createMemoryStorage();
    const entryStorage = createEntryStorage(storage, 'user:a');
    await storage.setItem('user:a:note:1', storedText);
    await entryStorage.writeEntry('note:2', { text: 'Intact' });

    expect(await entryStorage.readEntries('note:', noteSchema)).toEqual({
      entries: [{ key: 'note:2', value: { text: 'Intact' } }],
      unreadableKeys: ['note:1'],
    });
    expect(await storage.getItem('user:a:note:1')).toBe(storedText);
  });
});
