import { runExportJob } from '../../../libs/export/job';
import { createFakeEncoder } from '../../fakeEncoder';
import { createFakeFiles } from '../../fakeFiles';
import { createOptions } from './exportBuilders';

let files;
let encoder;

beforeEach(() => {
  files = createFakeFiles();
  encoder = createFakeEncoder(files);
});

function runJob(format, onProgress = () => {}) {
  const controller = new AbortController();
  return runExportJob(createOptions({ format }), {
    services: { files, encoder },
    signal: controller.signal,
    onProgress: (progress) => onProgress(progress, controller)
  });
}

describe.each(['gif', 'mp4'])('a job for %s', (format) => {
  test('leaves one file, named after the sign', async () => {
    const uri = `file:///exports/1/Dotglow-Go-team.${format}`;

    expect(await runJob(format)).toMatchObject({ status: 'done', file: { uri } });
    expect(files.listUris()).toEqual([uri]);
  });

  test('produces no further chunk once it is cancelled', async () => {
    const onProgress = jest.fn((_progress, controller) => controller.abort());

    expect(await runJob(format, onProgress)).toEqual({ status: 'cancelled' });
    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  test('deletes its file when it is cancelled at the very end', async () => {
    await runJob(format, (progress, controller) => progress === 1 && controller.abort());

    expect(files.listUris()).toEqual([]);
  });

  test('reports a disk that fills up, and deletes its file', async () => {
    files.setFreeBytes(5000);

    expect(await runJob(format)).toEqual({ status: 'failed', error: 'noSpace' });
    expect(files.listUris()).toEqual([]);
  });

  test('does not blame the disk for another error', async () => {
    files.setWriteError(new Error('EIO'));

    expect(await runJob(format)).toEqual({ status: 'failed', error: 'unknown' });
  });
});

test('trusts ENOSPC over the reported free space', async () => {
  files.setWriteError(new Error('write failed: ENOSPC (No space left on device)'));

  expect(await runJob('gif')).toEqual({ status: 'failed', error: 'noSpace' });
});

test('releases the video encoder without finishing after a failure', async () => {
  files.setFreeBytes(5000);

  await runJob('mp4');

  expect(encoder.videos).toMatchObject([{ frameCount: 5, isFinished: false, isReleased: true }]);
});
