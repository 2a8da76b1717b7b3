import { onlineManager } from '@tanstack/react-query';
import {
  createCreation,
  createCreationPage,
  createCreationRoutes,
  GRID_PAGE,
} from '@test/creationFixtures';
import { createTestServices } from '@test/createTestServices';
import { createErrorResponse, createFakeServer } from '@test/fakeServer';
import { createStroke } from '@test/pageFixtures';

import { createApi } from '@/core/api/useApi';

import { createDeviceCopies } from '../deviceCopies';
import { selectQueuedEntries } from '../storage/ColoringStore';

const DAY_MS = 24 * 60 * 60 * 1000;
const PAGE_ID = { creationId: 'creation-1', pageRef: '0' };
const LOCAL_OPERATIONS = [{ kind: 'fill', region: 0, color: '#FF0000' }];
const REMOTE_OPERATIONS = [{ kind: 'fill', region: 1, color: '#0000FF' }];
const EARLIER = '2027-01-02T10:00:00.000Z';
const LATER = '2027-01-02T11:00:00.000Z';

function createDevice() {
  const server = createFakeServer(createCreationRoutes());
  const services = createTestServices(server.fetch);
  /** Each call is a new run of the app on the same files. */
  function startApp(files = services.fileStore.openDirectory('documents')) {
    const api = createApi(services, 'token');
    const copies = createDeviceCopies({
      api,
      files,
      serverUrl: services.serverUrl,
      token: 'token',
    });
    copies.sync.start();
    return copies;
  }
  const listUploads = () => server.listRequests('PUT /coloring/{id}').map(({ body }) => body);
  return { server, services, startApp, listUploads, ...startApp() };
}

/** Gives the server a coloring from another device, and returns the creation that lists it. */
function colorElsewhere(server, replaced = null) {
  const state = { version: 1, operations: REMOTE_OPERATIONS };
  server.routes['GET /coloring/{id}'] = [{ pageRef: '0', updatedAt: LATER, state, replaced }];
  const times = {
    coloringUpdatedAt: LATER,
    replacedColoringUpdatedAt: replaced?.updatedAt ?? null,
  };
  return createCreation({ pages: [createCreationPage(times)] });
}

beforeEach(() => onlineManager.setOnline(true));

describe('downloads', () => {
  test('a creation that was never opened is readable offline after a restart', async () => {
    const { sync, services, startApp } = createDevice();
    await sync.syncCopies([createCreation()]);
    services.network.setConnected(false);

    const page = await startApp().pageFiles.loadDocument('creation-1', createCreationPage());

    expect(page).toEqual(GRID_PAGE);
  });

  test('a failed download is repeated by the next sync', async () => {
    const { sync, server, pageFiles } = createDevice();
    server.routes['GET /creations/{id}/files/{name}'] = () => createErrorResponse(500, 'internal');
    await sync.syncCopies([createCreation()]);
    server.routes['GET /creations/{id}/files/{name}'] = GRID_PAGE;

    await sync.syncCopies();

    expect(pageFiles.listCreationIds()).toEqual(['creation-1']);
  });

  test('a coloring from another device is downloaded once', async () => {
    const { sync, server, colorings } = createDevice();

    await sync.syncCopies([colorElsewhere(server)]);
    await sync.syncCopies();

    expect(await colorings.readOperations(PAGE_ID)).toEqual(REMOTE_OPERATIONS);
    expect(server.listRequests('GET /coloring/{id}')).toHaveLength(1);
  });

  test('an open page receives another device’s coloring only after it closes', async () => {
    const { sync, server, colorings } = createDevice();
    await colorings.openPage(PAGE_ID);
    await sync.syncCopies([colorElsewhere(server)]);
    expect(await colorings.readOperations(PAGE_ID)).toEqual([]);

    await colorings.closePage(PAGE_ID);
    await sync.syncCopies();

    expect(await colorings.readOperations(PAGE_ID)).toEqual(REMOTE_OPERATIONS);
  });

  test('a download never replaces an edit that is still queued', async () => {
    const { sync, server, colorings } = createDevice();
    server.routes['PUT /coloring/{id}'] = () => createErrorResponse(500, 'internal');
    await colorings.saveEdit(PAGE_ID, LOCAL_OPERATIONS, Date.parse(EARLIER));

    await sync.syncCopies([colorElsewhere(server)]);

    expect(await colorings.readOperations(PAGE_ID)).toEqual(LOCAL_OPERATIONS);
  });

  test('an edit that loses a conflict stays recoverable', async () => {
    const { sync, server, colorings } = createDevice();
    server.routes['PUT /coloring/{id}'] = { isAccepted: false, updatedAt: LATER };
    await colorings.saveEdit(PAGE_ID, LOCAL_OPERATIONS, Date.parse(EARLIER));
    await sync.syncCopies([]);
    const replaced = { updatedAt: EARLIER, state: { version: 1, operations: LOCAL_OPERATIONS } };

    await sync.syncCopies([colorElsewhere(server, replaced)]);

    expect(await colorings.openPage(PAGE_ID)).toEqual({
      operations: REMOTE_OPERATIONS,
      replacedOperations: LOCAL_OPERATIONS,
    });
  });
});

describe('uploads', () => {
  test('more than 3 MB queued offline all syncs after a restart', async () => {
    const { colorings, startApp, listUploads } = createDevice();
    const operations = Array.from({ length: 1000 }, (_, seed) => createStroke(seed, 100));
    const pageRefs = ['0', '1', '2', '3'];
    for (const pageRef of pageRefs)
      await colorings.saveEdit({ ...PAGE_ID, pageRef }, operations, Date.now());

    await startApp().sync.syncCopies([]);

    expect(JSON.stringify(listUploads()).length).toBeGreaterThan(3 * 1024 * 1024);
    expect(listUploads().map(({ pageRef, state }) => [pageRef, state.operations.length])).toEqual(
      pageRefs.map((pageRef) => [pageRef, 1000]),
    );
  });

  test('an edit is sent once', async () => {
    const { sync, colorings, listUploads } = createDevice();
    await colorings.saveEdit(PAGE_ID, LOCAL_OPERATIONS, Date.now());

    await sync.syncCopies([]);
    await sync.syncCopies([]);

    expect(listUploads()).toHaveLength(1);
  });

  test('an edit made during an upload is sent next, based on that upload', async () => {
    const { sync, server, colorings, listUploads } = createDevice();
    const acceptUpload = server.routes['PUT /coloring/{id}'];
    server.routes['PUT /coloring/{id}'] = async (request) => {
      server.routes['PUT /coloring/{id}'] = acceptUpload;
      await colorings.saveEdit(PAGE_ID, [], Date.parse(LATER));
      return acceptUpload(request);
    };
    await colorings.saveEdit(PAGE_ID, LOCAL_OPERATIONS, Date.parse(EARLIER));

    await sync.syncCopies([]);
    await sync.syncCopies([]);

    expect(listUploads()[1]).toMatchObject({ updatedAt: LATER, baseUpdatedAt: EARLIER });
  });

  test('a device whose clock is a day ahead sends the server’s time', async () => {
    const { sync, server, startApp, listUploads } = createDevice();
    const serverTime = Date.now() - DAY_MS;
    server.routes['GET /health'] = { serverTime: new Date(serverTime).toISOString() };
    await sync.syncClock();
    const restartedApp = startApp();

    await restartedApp.colorings.saveEdit(PAGE_ID, LOCAL_OPERATIONS, Date.now());
    await restartedApp.sync.syncCopies([]);

    expect(Math.abs(Date.parse(listUploads()[0].updatedAt) - serverTime)).toBeLessThan(
      DAY_MS / 100,
    );
  });

  test('a page that the server rejects stays queued and blocks no other', async () => {
    const { sync, server, colorings } = createDevice();
    const acceptUpload = server.routes['PUT /coloring/{id}'];
    server.routes['PUT /coloring/{id}'] = (request) =>
      request.body.pageRef === '0'
        ? createErrorResponse(413, 'requestTooLarge')
        : acceptUpload(request);
    await colorings.saveEdit(PAGE_ID, LOCAL_OPERATIONS, Date.now());
    await colorings.saveEdit({ ...PAGE_ID, pageRef: '1' }, LOCAL_OPERATIONS, Date.now());

    await sync.syncCopies([]);

    expect(selectQueuedEntries(colorings.index.getState())).toMatchObject([PAGE_ID]);
  });
});

describe('storage', () => {
  function moveDirectory(fileStore, source, destination) {
    const moveEntry = async (name) => {
      const [from, to] = [`${source}/${name}`, `${destination}/${name}`];
      if (!fileStore.hasFile(from)) return moveDirectory(fileStore, from, to);
      await fileStore.writeFile(to, await fileStore.readText(from));
      await fileStore.deletePath(from);
    };
    return Promise.all(fileStore.listNames(source).map(moveEntry));
  }

  test('thumbnails and colorings open offline after the document directory moves', async () => {
    const { sync, colorings, services, startApp } = createDevice();
    await colorings.saveEdit(PAGE_ID, LOCAL_OPERATIONS, Date.now());
    await sync.syncCopies([createCreation()]);
    services.network.setConnected(false);

    await moveDirectory(services.fileStore, 'documents', 'moved');
    const updatedApp = startApp(services.fileStore.openDirectory('moved'));

    expect(await updatedApp.colorings.readOperations(PAGE_ID)).toEqual(LOCAL_OPERATIONS);
    expect(
      await updatedApp.pageFiles.loadThumbnailUri('creation-1', createCreationPage()),
    ).toContain('/moved/');
  });

  test('deleting a creation removes its files and its queued coloring', async () => {
    const { sync, colorings, pageFiles } = createDevice();
    await sync.syncCopies([createCreation()]);
    await colorings.saveEdit(PAGE_ID, LOCAL_OPERATIONS, Date.now());

    await colorings.deleteCreations(['creation-1']);

    expect(pageFiles.listCreationIds()).toEqual([]);
    expect(colorings.index.getState().entries).toEqual({});
  });
});
