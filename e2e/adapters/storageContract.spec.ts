import { expect } from '@playwright/test';
import { test } from '../support/adapterFixtures';

const FILE_CONTENT = 'photo bytes';
const FILE_URI = `data:image/jpeg;base64,${btoa(FILE_CONTENT)}`;

for (const implementation of ['fake', 'web']) {
  test.describe(`${implementation} storage adapters`, () => {
    test.use({ implementation });

    test('KeyValueStore keeps the last write of each key for the next instance', async ({
      adapters,
      createAdapters,
    }) => {
      const text = 'Gerüst 🏗 \u0000 "%_"';
      await adapters.evaluate(async ({ keyValueStore }, text) => {
        await Promise.all([
          keyValueStore.setItem('text', 'first'),
          keyValueStore.setItem('text', text),
          keyValueStore.setItem('empty', ''),
          keyValueStore.setItem('large', 'x'.repeat(3_000_000)),
          keyValueStore.setItem('removed', 'value'),
          keyValueStore.removeItem('removed'),
          keyValueStore.removeItem('missing'),
        ]);
      }, text);

      const restartedAdapters = await createAdapters();
      const storedValues = await restartedAdapters.evaluate(async ({ keyValueStore }) => ({
        keys: (await keyValueStore.getAllKeys()).sort(),
        text: await keyValueStore.getItem('text'),
        empty: await keyValueStore.getItem('empty'),
        largeLength: (await keyValueStore.getItem('large')).length,
        removed: await keyValueStore.getItem('removed'),
      }));
      expect(storedValues).toEqual({
        keys: ['empty', 'large', 'text'],
        text,
        empty: '',
        largeLength: 3_000_000,
        removed: null,
      });
    });

    test('PhotoFileStore serves a file to the next instance until it is deleted', async ({
      adapters,
      createAdapters,
    }) => {
      const restartedAdapters = await createAdapters();
      const readFile = () =>
        restartedAdapters.evaluate(async ({ photoFileStore }) => {
          const formData = new FormData();
          const isAppended = await photoFileStore.appendFile(formData, 'file', 'photo-1');
          const file = formData.get('file');
          const displayUri = await photoFileStore.getDisplayUri('photo-1');
          return {
            isAppended,
            part: file && { name: file.name, type: file.type, content: await file.text() },
            displayedContent: displayUri && (await (await fetch(displayUri)).text()),
          };
        });

      await adapters.evaluate(
        ({ photoFileStore }, uri) => photoFileStore.saveFile('photo-1', uri),
        FILE_URI,
      );
      expect(await readFile()).toEqual({
        isAppended: true,
        part: { name: 'photo-1.jpg', type: 'image/jpeg', content: FILE_CONTENT },
        displayedContent: FILE_CONTENT,
      });

      await adapters.evaluate(async ({ photoFileStore }) => {
        await photoFileStore.deleteFile('photo-1');
        await photoFileStore.deleteFile('photo-1');
      });
      expect(await readFile()).toEqual({ isAppended: false, part: null, displayedContent: null });
    });

    test('a write rejects when the file is empty or storage is full, and changes nothing', async ({
      adapters,
      context,
      origin,
      page,
    }) => {
      const devTools = await context.newCDPSession(page);
      await devTools.send('Storage.overrideQuotaForOrigin', {
        origin: origin.url,
        quotaSize: 500_000,
      });

      const outcome = await adapters.evaluate(async ({ keyValueStore, photoFileStore }) => {
        const getErrorCode = (write) =>
          write.then(
            () => null,
            (error) => error.code,
          );
        await keyValueStore.setItem('key', 'previous');
        // The quota limits the web adapters, and `isFull` the fakes.
        keyValueStore.isFull = photoFileStore.isFull = true;
        const incompressibleText = Array.from({ length: 60_000 }, () => crypto.randomUUID()).join(
          '',
        );
        return {
          errorCodes: [
            await getErrorCode(photoFileStore.saveFile('photo-1', 'data:image/jpeg;base64,')),
            await getErrorCode(
              photoFileStore.saveFile(
                'photo-1',
                `data:image/jpeg;base64,${btoa(incompressibleText)}`,
              ),
            ),
            await getErrorCode(keyValueStore.setItem('key', incompressibleText)),
          ],
          isValueUnchanged: (await keyValueStore.getItem('key')) === 'previous',
          displayUri: await photoFileStore.getDisplayUri('photo-1'),
        };
      });
      expect(outcome).toEqual({
        errorCodes: ['FILE_EMPTY', 'STORAGE_WRITE_FAILED', 'STORAGE_WRITE_FAILED'],
        isValueUnchanged: true,
        displayUri: null,
      });
    });

    test('InstanceCoordinator serialises the tasks of one lock and broadcasts to other instances', async ({
      adapters,
      createAdapters,
    }) => {
      const events = await adapters.evaluate(
        async ({ instanceCoordinator: first }, { instanceCoordinator: second }) => {
          const events = [];
          first.subscribe(() => events.push('first received its own message'));
          second.subscribe(() => events.push('unsubscribed listener was called'))();
          const message = new Promise((resolve) => second.subscribe(resolve));
          first.broadcast('message received');
          events.push(await message);

          await Promise.allSettled([
            first.runExclusive('upload', async () => {
              await second.runExclusive('snapshot', async () => events.push('other lock acquired'));
              events.push('first task failed');
              throw new Error('Simulated failure');
            }),
            second.runExclusive('upload', async () => events.push('second task ran')),
          ]);
          return events;
        },
        await createAdapters(),
      );
      expect(events).toEqual([
        'message received',
        'other lock acquired',
        'first task failed',
        'second task ran',
      ]);
    });
  });
}
