import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { pickImage } from '../pickImage';

const mockDeleteFile = jest.fn();

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: jest.fn((uri) => ({ uri, name: uri.split('/').at(-1), delete: () => mockDeleteFile(uri) })),
}));

/** Makes the camera return a photo. Returns the manipulator's context. */
function mockCameraPhoto(width, height) {
  const image = { saveAsync: async () => ({ uri: 'file:///cache/small.jpg' }), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImagePicker.launchCameraAsync.mockResolvedValue({
    assets: [{ uri: 'file:///cache/original.heic', width, height }],
  });
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => {
  jest.clearAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('pickImage', () => {
  it.each([
    [3024, 4032, [[{ height: 1600 }]]],
    [4032, 3024, [[{ width: 1600 }]]],
    [800, 600, []],
  ])('limits the longer edge of %i x %i to 1600 pixels', async (width, height, expectedCalls) => {
    const { resize } = mockCameraPhoto(width, height);

    await pickImage('camera');

    expect(resize.mock.calls).toEqual(expectedCalls);
  });

  it("replaces the picker's copy with the resized file", async () => {
    mockCameraPhoto(3024, 4032);

    expect(await pickImage('camera')).toEqual({
      uri: 'file:///cache/small.jpg',
      fileName: 'small.jpg',
    });
    expect(mockDeleteFile.mock.calls).toEqual([['file:///cache/original.heic']]);
  });

  it('reports a cancelled picker', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickImage('camera')).toBe('cancelled');
  });

  it('reports denied library access', async () => {
    ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await pickImage('library')).toBe('denied');
  });
});
