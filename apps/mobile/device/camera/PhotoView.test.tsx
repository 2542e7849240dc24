import { beforeEach, expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import type { PhotoViewHandle } from '../../providers/services/pose-camera.ts';
import { PhotoView } from './PhotoView.tsx';
import { createPoseCamera } from './pose-camera.ts';

const PHOTO_URI = 'cache/ImageManipulator/photo.jpg';
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff);
const SILHOUETTE = { width: 1, height: 1, mask: Float32Array.of(1), pose: [] };

function createNativeMocks() {
  const files = new Map<string, Uint8Array>();
  const picture = { release: jest.fn() };
  const image = {
    release: jest.fn(),
    saveAsync: jest.fn(async () => {
      files.set(PHOTO_URI, JPEG_BYTES);
      return { uri: PHOTO_URI };
    }),
  };
  const context = {
    release: jest.fn(),
    resize: () => context,
    renderAsync: jest.fn(async () => image),
  };
  return {
    files,
    picture,
    image,
    context,
    takePicture: jest.fn(async (options: { pictureRef?: boolean; skipProcessing?: boolean }) => {
      if (!options.pictureRef || options.skipProcessing)
        files.set('cache/Camera/a.jpg', JPEG_BYTES);
      return picture;
    }),
    readFile: jest.fn(async (uri: string) => files.get(uri)),
    disposeTensor: jest.fn(),
    segmentImage: jest.fn(async (_image: unknown) => SILHOUETTE),
  };
}

let mockNative = createNativeMocks();

jest.mock('expo-camera', () => ({
  CameraView: class extends require('react').Component {
    takePictureAsync = mockNative.takePicture;
    render() {
      return null;
    }
  },
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => mockNative.context },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: function (uri: string) {
    return { bytes: () => mockNative.readFile(uri) };
  },
  Directory: function (parent: string, name: string) {
    const uris = [...mockNative.files.keys()].filter((uri) => uri.startsWith(`${parent}/${name}/`));
    return {
      exists: uris.length > 0,
      delete: () => uris.forEach((uri) => mockNative.files.delete(uri)),
    };
  },
}));
jest.mock('@tensorflow/tfjs-core', () => ({}));
jest.mock('@tensorflow/tfjs-react-native', () => ({
  decodeJpeg: (bytes: Uint8Array) => ({ bytes, dispose: mockNative.disposeTensor }),
}));

beforeEach(() => {
  mockNative = createNativeMocks();
});

async function captureSilhouette() {
  const ref = createRef<PhotoViewHandle>();
  await render(
    <PhotoView
      ref={ref}
      view="front"
      segmentImage={mockNative.segmentImage}
      onReady={jest.fn()}
      onError={jest.fn()}
    />,
  );
  return ref.current!.captureSilhouette();
}

test('returns the silhouette of the reduced photo', async () => {
  expect(await captureSilhouette()).toBe(SILHOUETTE);
  expect(mockNative.segmentImage).toHaveBeenCalledWith(
    expect.objectContaining({ bytes: JPEG_BYTES }),
  );
});

test('leaves no image file after success', async () => {
  await captureSilhouette();

  expect(mockNative.files.size).toBe(0);
});

test('releases every copy of the photo in memory', async () => {
  await captureSilhouette();

  const { picture, context, image, disposeTensor } = mockNative;
  for (const release of [picture.release, context.release, image.release, disposeTensor]) {
    expect(release).toHaveBeenCalledTimes(1);
  }
});

test.each([
  ['resizing', () => mockNative.context.renderAsync],
  ['reading the file', () => mockNative.readFile],
  ['segmentation', () => mockNative.segmentImage],
])('leaves no image file when %s fails', async (_step, getMock) => {
  getMock().mockRejectedValue(new Error('native failure'));

  await expect(captureSilhouette()).rejects.toThrow('native failure');

  expect(mockNative.files.size).toBe(0);
});

test('leaves no partial file when saving fails', async () => {
  mockNative.image.saveAsync.mockImplementation(async () => {
    mockNative.files.set(PHOTO_URI, JPEG_BYTES);
    throw new Error('ENOSPC');
  });

  await expect(captureSilhouette()).rejects.toThrow('ENOSPC');

  expect(mockNative.files.size).toBe(0);
});

test('leaves no image file when the scan is cancelled while the file exists', async () => {
  mockNative.readFile.mockImplementation(async (uri) => {
    await screen.unmount();
    return mockNative.files.get(uri);
  });

  await captureSilhouette();

  expect(mockNative.files.size).toBe(0);
});

test('deletes at launch a photo that a crash left behind', () => {
  mockNative.files.set(PHOTO_URI, JPEG_BYTES).set('cache/other.bin', JPEG_BYTES);

  createPoseCamera();

  expect([...mockNative.files.keys()]).toEqual(['cache/other.bin']);
});
