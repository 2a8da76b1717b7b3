import { createGridPage } from './pageFixtures';

export const GRID_PAGE = createGridPage(2, 2);

export const createCreationPage = (overrides = {}) => ({
  pageRef: '0',
  text: null,
  pageFile: 'page-0.json',
  thumbnailFile: 'thumbnail-0.png',
  width: GRID_PAGE.width,
  height: GRID_PAGE.height,
  coloringUpdatedAt: null,
  replacedColoringUpdatedAt: null,
  ...overrides,
});

export const createCreation = (overrides = {}) => ({
  id: 'creation-1',
  childId: 'child-1',
  type: 'photoPage',
  title: 'Photo page',
  status: 'ready',
  detailLevel: 'medium',
  learnCategory: null,
  sourcePhotoId: 'photo-1',
  creditRefunded: false,
  isRetryFree: true,
  pages: [createCreationPage()],
  createdAt: '2027-01-01T10:00:00Z',
  ...overrides,
});

export const createChanges = (creations = [], deletedCreationIds = []) => ({
  creations,
  deletedCreationIds,
  cursor: 1,
  hasMore: false,
});

/** Fake server routes for an account that has `creations` and accepts every coloring. */
export const createCreationRoutes = (creations = []) => ({
  'GET /changes': ({ searchParams }) => createChanges(searchParams.has('cursor') ? [] : creations),
  'GET /creations/{id}/files/{name}': GRID_PAGE,
  'PUT /coloring/{id}': ({ body }) => ({
    isAccepted: true,
    updatedAt: body.updatedAt,
    hasReplacedVersion: false,
  }),
});
