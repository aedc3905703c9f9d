export { fixturePack, SAMPLE_CLIP_PATH, SAMPLE_THUMBNAIL_PATH } from './fixtures';
export { startStubApi, type StubApi } from './stubApi';
