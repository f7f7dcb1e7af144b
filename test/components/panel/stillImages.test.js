import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { render, renderHook, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import DotStyleImage from '../../../components/panel/DotStyleImage';
import SignImage from '../../../components/panel/SignImage';
import useFastScrollHandler from '../../../hooks/panel/useFastScrollHandler';
import { advanceTime } from '../../support/app';

jest.unmock('../../../components/panel/dataUri');

function getImageUri() {
  return screen.UNSAFE_queryByType(Image)?.props.source.uri;
}

function waitForRendering() {
  return advanceTime(100);
}

/** Returns the colour at a relative position, each channel rounded to 0 or 1. */
function readColor(relativeX, relativeY) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(getImageUri().split(',')[1]));
  const pixel = image.readPixels(
    Math.floor(image.width() * relativeX),
    Math.floor(image.height() * relativeY),
    { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul }
  );
  return Array.from(pixel.subarray(0, 3), (value) => Math.round(value / 255));
}

describe('SignImage', () => {
  test('is an image whose label is its text', () => {
    render(<SignImage sign={{ lines: ['GO', 'TEAM'] }} />);
    expect(screen.getByRole('img', { name: 'GO TEAM' })).toBeOnTheScreen();
  });

  test('draws the text in its colour on its background', async () => {
    render(
      <SignImage sign={{ lines: ['❤'], dotStyle: 'pixel', color: '#FFFF00', bgColor: '#0000FF' }} />
    );
    await waitForRendering();
    expect([readColor(0.5, 0.5), readColor(0.1, 0.5)]).toEqual([
      [1, 1, 0],
      [0, 0, 1]
    ]);
  });

  test('follows a change of colour', async () => {
    const sign = { lines: ['❤'], dotStyle: 'pixel' };
    render(<SignImage sign={{ ...sign, color: '#FF0000' }} />);
    await waitForRendering();

    screen.rerender(<SignImage sign={{ ...sign, color: '#00FF00' }} />);
    await waitForRendering();

    expect(readColor(0.5, 0.5)).toEqual([0, 1, 0]);
  });

  test('shows a cached picture in its first render', async () => {
    render(<SignImage sign={{ lines: ['CACHED'] }} />);
    await waitForRendering();
    screen.unmount();
    render(<SignImage sign={{ lines: ['CACHED'] }} />);
    expect(getImageUri()).toMatch(/^data:image\/jpeg/);
  });

  test('renders no picture for a view that unmounts first', async () => {
    render(<SignImage sign={{ lines: ['SKIPPED'] }} />);
    screen.unmount();
    await waitForRendering();
    render(<SignImage sign={{ lines: ['SKIPPED'] }} />);
    expect(getImageUri()).toBeUndefined();
  });
});

describe('in a scrolling list', () => {
  async function renderWhileScrolling(text, pointsPerFrame) {
    const handleScroll = renderHook(useFastScrollHandler).result.current;
    handleScroll({ nativeEvent: { contentOffset: { y: 0 } } });
    await advanceTime(16);
    render(<SignImage sign={{ lines: [text] }} />);
    for (let frameIndex = 1; frameIndex <= 10; frameIndex++) {
      handleScroll({ nativeEvent: { contentOffset: { y: frameIndex * pointsPerFrame } } });
      await advanceTime(16);
    }
  }

  test('a picture is rendered during a slow scroll', async () => {
    await renderWhileScrolling('SLOW', 10);
    expect(getImageUri()).toMatch(/^data:image\/jpeg/);
  });

  test('no picture is rendered during a fast scroll', async () => {
    await renderWhileScrolling('FAST', 50);
    expect(getImageUri()).toBeUndefined();
  });

  test('a picture is rendered after a fast scroll', async () => {
    await renderWhileScrolling('LATER', 50);
    await waitForRendering();
    expect(getImageUri()).toMatch(/^data:image\/jpeg/);
  });
});

test('DotStyleImage draws lit dots in the accent colour', async () => {
  render(<DotStyleImage dotStyle="pixel" />);

  await waitForRendering();

  expect(readColor(0.5, 0.25)).toEqual([1, 0, 0]);
});
