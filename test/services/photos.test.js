import { Asset, requestPermissionsAsync } from 'expo-media-library';
import photos from '../../services/photos';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn()
}));

test('asks for add-only access', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });

  await photos.requestPermission();

  expect(requestPermissionsAsync).toHaveBeenLastCalledWith(true);
});

test.each([true, false])('reports whether access is granted (%s)', async (granted) => {
  requestPermissionsAsync.mockResolvedValue({ granted });

  expect(await photos.requestPermission()).toBe(granted);
});

test('saves without an album, which would need full access', async () => {
  await photos.saveFile('file:///cache/sign.gif');

  expect(Asset.create).toHaveBeenLastCalledWith('file:///cache/sign.gif');
});
