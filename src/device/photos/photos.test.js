import { render, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { photoAdapters } from '.';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image', () => {
  const { View } = require('react-native');
  const MockImage = (imageProps) => <View testID="image" {...imageProps} />;
  return { Image: Object.assign(MockImage, { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() }) };
});

const { files, photoPicker, PhotoImage, sharePdf, clearDownloads } = photoAdapters;
const BYTES = Uint8Array.of(1, 2, 3);

const buildResult = (...uris) => ({ canceled: false, assets: uris.map((uri) => ({ uri })) });

async function storeFile(path) {
  const source = new File(Paths.cache, 'source.jpg');
  await source.write(BYTES);
  await files.moveFile(source.uri, path);
}

async function renderSource(source) {
  await render(<PhotoImage source={source} contentFit="cover" />);
  return screen.getByTestId('image').props.source;
}

beforeEach(() => {
  jest.clearAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImageManipulator.manipulate.mockImplementation((uri) => ({
    release() {},
    renderAsync: async () => ({
      release() {},
      saveAsync: async ({ format }) => ({ uri: `${uri}.${format}` }),
    }),
  }));
});
afterEach(() => jest.restoreAllMocks());

describe('photoPicker', () => {
  it('converts a photo to a JPEG bounded to 1600 px in either orientation', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue(buildResult('shot'));

    expect(await photoPicker.takePhoto()).toEqual(['shot.jpeg']);
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith('shot', { maxWidth: 1600, maxHeight: 1600 });
  });

  it('does not open the camera without the permission', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });

    await expect(photoPicker.takePhoto()).rejects.toMatchObject({ code: 'camera_denied' });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it('returns nothing on Cancel', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker.takePhoto()).toEqual([]);
  });

  it('holds the library to the limit that its picker ignored', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(buildResult('a', 'b', 'c'));

    expect(await photoPicker.choosePhotos(2)).toEqual(['a.jpeg', 'b.jpeg']);
  });

  it.each([
    [buildResult('shot'), ['shot.jpeg']],
    [{ code: 'ERR', message: 'Failed' }, []],
    [null, []],
  ])('reads the pending result %j', async (result, expectedUris) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await photoPicker.getPendingPhotos()).toEqual(expectedUris);
  });
});

describe('files', () => {
  it('moves a file out of the cache directory', async () => {
    await storeFile('moved/user/photo.jpg');

    expect(new File(Paths.cache, 'source.jpg').exists).toBe(false);
    expect([...(await files.readFile('moved/user/photo.jpg'))]).toEqual([...BYTES]);
    expect(await files.listFileNames('moved/user')).toEqual(['photo.jpg']);
  });

  it("finds a file after the document directory's path has changed", async () => {
    await storeFile('updated/photo.jpg');
    const newDocumentDirectory = new Directory(Paths.cache, 'new-container');
    newDocumentDirectory.create();
    await new Directory(Paths.document, 'updated').move(newDocumentDirectory);
    jest.spyOn(Paths, 'document', 'get').mockReturnValue(newDocumentDirectory);

    expect(await files.readFile('updated/photo.jpg')).toHaveLength(BYTES.length);
  });

  it('reads null for a file that was removed, even twice', async () => {
    await storeFile('removed/photo.jpg');

    await files.removeFile('removed/photo.jpg');
    await files.removeFile('removed/photo.jpg');

    expect(await files.readFile('removed/photo.jpg')).toBeNull();
  });

  it('lists nothing in a missing directory', async () => {
    expect(await files.listFileNames('missing')).toEqual([]);
  });
});

describe('PhotoImage', () => {
  it('sends the bearer token and caches by user', async () => {
    expect(
      await renderSource({ url: 'https://fleet.example/photo', token: 'secret', userId: 'ana' }),
    ).toEqual({
      uri: 'https://fleet.example/photo',
      headers: { Authorization: 'Bearer secret' },
      cacheKey: 'ana:https://fleet.example/photo',
    });
  });

  it('resolves a path in the document directory', async () => {
    expect(await renderSource({ path: 'photo.jpg' })).toEqual({ uri: `${Paths.document.uri}photo.jpg` });
  });
});

describe('downloads', () => {
  const pdf = { bytes: BYTES, fileName: 'leak.pdf', title: 'Leak' };

  it('shares a PDF under its file name, also a second time', async () => {
    await sharePdf(pdf);
    await sharePdf(pdf);

    const [uri, options] = shareAsync.mock.lastCall;
    expect(new File(uri)).toMatchObject({ name: 'leak.pdf', size: BYTES.length });
    expect(options.mimeType).toBe('application/pdf');
  });

  it('are cleared with the image caches', async () => {
    await sharePdf(pdf);

    await clearDownloads();

    expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
    expect(Image.clearDiskCache).toHaveBeenCalled();
    expect(Image.clearMemoryCache).toHaveBeenCalled();
  });
});
