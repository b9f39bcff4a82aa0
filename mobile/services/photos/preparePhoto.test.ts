import { ImageManipulator } from 'expo-image-manipulator';
import { deleteTemporaryFile } from '../temporaryFiles';
import { preparePhoto, UnreadableImageError } from './preparePhoto';

jest.mock('../temporaryFiles');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  // A URI is "width,height,quality", and their product stands for the file size.
  File: jest.fn((uri) => ({
    size: uri.split(',').reduce((product, factor) => product * factor),
    delete() {},
  })),
}));

function mockManipulator(originalSize) {
  const images = [];
  ImageManipulator.manipulate.mockImplementation(() => {
    let size = originalSize;
    const context = {
      crop: () => context,
      resize(outputSize) {
        size = outputSize;
        return context;
      },
      release() {},
      async renderAsync() {
        images.push({
          ...size,
          release: jest.fn(),
          saveAsync: async ({ compress }) => ({ uri: [size.width, size.height, compress].join() }),
        });
        return images.at(-1);
      },
    };
    return context;
  });
  return images;
}

it('shrinks a 48-megapixel photo, lowers the quality until it fits and releases every bitmap', async () => {
  const images = mockManipulator({ width: 8000, height: 6000 });
  expect(await preparePhoto('file:///leaf.heic')).toEqual({
    uri: '1024,768,0.5',
    thumbnailUri: '320,240,0.85',
  });
  expect(images.map((image) => image.release.mock.calls.length)).toEqual([1, 1, 1]);
  expect(deleteTemporaryFile).toHaveBeenCalledWith('file:///leaf.heic');
});

it('reports a file that does not decode', async () => {
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: () => Promise.reject(new Error('decode failed')),
    release() {},
  });
  await expect(preparePhoto('file:///notes.txt')).rejects.toBeInstanceOf(UnreadableImageError);
  expect(deleteTemporaryFile).toHaveBeenCalledWith('file:///notes.txt');
});
