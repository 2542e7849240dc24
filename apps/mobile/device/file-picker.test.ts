import { expect, jest, test } from '@jest/globals';
import { filePicker } from './file-picker.ts';

const mockPickFile = jest.fn<() => Promise<unknown>>();
jest.mock('expo-file-system', () => ({ File: { pickFileAsync: () => mockPickFile() } }));

test('a cancellation resolves to null', async () => {
  mockPickFile.mockResolvedValue({ result: null, canceled: true });

  expect(await filePicker.pickFile()).toBeNull();
});

test('the size is known before the file is read', async () => {
  const text = jest.fn();
  mockPickFile.mockResolvedValue({ result: { size: 4, text }, canceled: false });

  expect((await filePicker.pickFile())?.byteCount).toBe(4);
  expect(text).not.toHaveBeenCalled();
});

test('readText resolves to the content', async () => {
  mockPickFile.mockResolvedValue({
    result: { size: 4, text: async () => 'Date' },
    canceled: false,
  });

  expect(await (await filePicker.pickFile())?.readText()).toBe('Date');
});
