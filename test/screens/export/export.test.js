import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../fakeServices';
import {
  advanceTime,
  launchApp,
  moveSlider,
  pressButton,
  relaunchApp,
  selectOption,
  suspendApp,
  toggleSwitch
} from '../../support/app';
import { decodeGif } from '../../support/gifDecoder';
import { buyPro, createProServices } from '../../support/pro';
import { createSign, matchSignCard } from '../../support/signs';

/** A still sign is one frame, which keeps the tests quick. */
const STILL_SIGN = createSign({ holdStill: true });

async function openExport({ sign = STILL_SIGN, isPro = false } = {}) {
  const createServices = isPro ? createProServices : createFakeServices;
  const services = await launchApp(createServices({ sign: [sign] }));
  await pressButton(matchSignCard('Go team'));
  await pressButton('Export');
  return services;
}

async function createGif() {
  const services = await openExport();
  await pressButton('Create GIF');
  return services;
}

/** Starts a GIF that stalls part of the way. Its `resumeJob` lets it continue. */
async function startStalledGif() {
  const services = await openExport({ sign: createSign() });
  const resumeWrites = services.files.pauseWrites(5);
  await pressButton('Create GIF');
  async function resumeJob() {
    await act(async () => resumeWrites());
    await advanceTime(0);
  }
  return { ...services, resumeJob };
}

function getOption(name) {
  return screen.getByRole('radio', { name });
}

test('acceptance check 10: free export', async () => {
  const { files, photos } = await openExport({ sign: createSign() });
  await moveSlider('Duration', 3);

  await pressButton('Create GIF');
  expect(screen.getByRole('img', { name: 'Preview of your GIF' })).toBeVisible();
  await pressButton('Save to Photos');

  expect(screen.getByText('Saved to Photos')).toBeVisible();
  expect(decodeGif(files.readBytes(photos.savedUris[0]))).toMatchObject({
    width: 480,
    height: 270,
    durationMs: 3000
  });
});

test('acceptance check 11: pro restore', async () => {
  await openExport();

  await selectOption('MP4, Pro');
  expect(screen.getByRole('heading', { name: 'Dotglow Pro' })).toBeVisible();
  await buyPro();

  expect(getOption('MP4')).toBeChecked();
  expect(screen.getByRole('button', { name: 'Create MP4' })).toBeEnabled();
});

describe('the Pro gate', () => {
  test.each([
    ['720', () => selectOption('720, Pro')],
    ['1080', () => selectOption('1080, Pro')],
    ['Remove watermark', () => pressButton(/^Remove watermark/)]
  ])('opens the Pro screen for %s', async (_name, pressControl) => {
    await openExport();

    await pressControl();

    expect(screen.getByRole('heading', { name: 'Dotglow Pro' })).toBeVisible();
  });

  test('goes back to the free options when Pro lapses', async () => {
    const { billing } = await openExport({ isPro: true });
    await selectOption('MP4');
    await selectOption('1080');

    await act(async () => billing.setOwnedProduct(null));
    await suspendApp(1000);
    await pressButton('Create GIF');

    expect(screen.getByText(/^480 × 270 · 3 s/)).toBeVisible();
  });
});

describe('the live preview', () => {
  test('shows the watermark without Pro', async () => {
    await openExport();

    expect(screen.getByTestId('watermark')).toBeVisible();
  });

  test('has no watermark with Pro', async () => {
    await openExport({ isPro: true });

    expect(screen.queryByTestId('watermark')).toBeNull();
  });

  test('shows a transparent background as a checkerboard', async () => {
    await openExport();

    await toggleSwitch('Transparent background');

    expect(screen.getByTestId('checkerboard')).toBeVisible();
  });
});

describe('the duration', () => {
  test('offers the whole message when it is too short', async () => {
    await openExport({ sign: createSign({ speed: 2 }) });

    await moveSlider('Duration', 2);
    await pressButton('Use 7 s');

    expect(screen.getByText('7 s')).toBeVisible();
    expect(screen.queryByText(/cut off/)).toBeNull();
  });

  test('says what to do about a message longer than 30 s', async () => {
    await openExport({ sign: createSign({ lines: ['A'.repeat(200)] }) });

    expect(screen.getByText(/It needs 61 s, so shorten it/)).toBeVisible();
  });
});

describe('a running export', () => {
  test('shows a progress bar', async () => {
    await startStalledGif();

    expect(screen.getByRole('progressbar', { name: 'Creating your GIF' })).toBeVisible();
  });

  test('keeps the screen on until it ends', async () => {
    const { display, resumeJob } = await startStalledGif();
    expect(display.getState().hasWakeLock).toBe(true);

    await resumeJob();

    expect(display.getState().hasWakeLock).toBe(false);
  });

  test('goes back to the options on Cancel, without waiting for the disk', async () => {
    await startStalledGif();

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Create GIF' })).toBeVisible();
  });

  test.each(['Cancel', 'Close'])('deletes its file on %s', async (buttonName) => {
    const { files, resumeJob } = await startStalledGif();

    await pressButton(buttonName);
    await resumeJob();

    expect(files.listUris()).toEqual([]);
  });

  test('says "Not enough space", and tries again with the same options', async () => {
    const { files } = await openExport();
    await selectOption('4:1');
    files.setFreeBytes(100);

    await pressButton('Create GIF');
    expect(screen.getByText(/^Not enough space/)).toBeVisible();
    files.setFreeBytes(Infinity);
    await pressButton('Try again');

    expect(screen.getByText(/^480 × 120 · 3 s/)).toBeVisible();
  });
});

describe('a finished GIF', () => {
  test('is transparent when the switch is on', async () => {
    const { files } = await openExport();

    await toggleSwitch('Transparent background');
    await pressButton('Create GIF');

    const [, , , cornerAlpha] = decodeGif(files.readBytes(files.listUris()[0])).renderPicture(0);
    expect(cornerAlpha).toBe(0);
  });

  test('can be shared when Photos is denied', async () => {
    const { photos, sharing } = await createGif();
    photos.setOutcome('denied');

    await pressButton('Save to Photos');
    expect(screen.getByText(/isn’t allowed to add to Photos/)).toBeVisible();
    await pressButton('Share');

    expect(sharing.shareFile).toHaveBeenCalledWith(
      'file:///exports/1/Dotglow-Go-team.gif',
      'image/gif'
    );
  });

  test('offers the system settings when Photos is denied', async () => {
    const { photos, links } = await createGif();
    const openSettings = jest.spyOn(links, 'openSettings');
    photos.setOutcome('denied');

    await pressButton('Save to Photos');
    await pressButton('Allow');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('can be saved again after a failed save', async () => {
    const { photos } = await createGif();
    photos.setOutcome('failed');

    await pressButton('Save to Photos');
    expect(screen.getByText(/couldn’t be saved to Photos/)).toBeVisible();
    photos.setOutcome('saved');
    await pressButton('Save to Photos');

    expect(photos.savedUris).toHaveLength(1);
  });

  test('says so when sharing fails', async () => {
    const { sharing } = await createGif();
    sharing.shareFile.mockRejectedValue(new Error('Another share is open'));

    await pressButton('Share');

    expect(screen.getByText('Sharing didn’t open. Try again.')).toBeVisible();
  });

  test('is deleted on "Change options"', async () => {
    const { files } = await createGif();

    await pressButton('Change options');

    expect(files.listUris()).toEqual([]);
  });

  test('outlives the screen once shared, until the next launch', async () => {
    const services = await createGif();

    await pressButton('Share');
    await pressButton('Close');
    expect(services.files.listUris()).toHaveLength(1);
    await relaunchApp(services);

    expect(services.files.listUris()).toEqual([]);
  });
});

describe('MP4', () => {
  async function selectMp4() {
    const services = await openExport({ isPro: true });
    await selectOption('MP4');
    return services;
  }

  test('is encoded with the chosen options', async () => {
    const { encoder } = await selectMp4();
    await selectOption('720');
    await selectOption('24');

    await pressButton('Create MP4');

    expect(encoder.videos).toMatchObject([
      { width: 720, height: 406, fps: 24, frameCount: 72, isFinished: true }
    ]);
    expect(screen.getByText('720 × 406 · 3 s · 72 KB')).toBeVisible();
  });

  test('plays its preview without stopping the user’s music', async () => {
    await selectMp4();

    await pressButton('Create MP4');

    expect(screen.getByTestId('video-view').props.player).toMatchObject({
      playing: true,
      audioMixingMode: 'mixWithOthers'
    });
  });

  test('cannot be transparent', async () => {
    await selectMp4();

    expect(screen.getByRole('switch', { name: 'Transparent background' })).toBeDisabled();
  });

  test('is explained in a build without the encoder', async () => {
    const { encoder } = await openExport({ isPro: true });
    encoder.isAvailable = false;

    await selectOption('MP4');

    expect(screen.getByText(/can’t make videos/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Create MP4' })).toBeDisabled();
  });
});
