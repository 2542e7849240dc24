import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '../providers/services/app-services.ts';

export function createSharing(): Sharing {
  // On Android the receiving app can read a file after `shareAsync` has resolved, so exported
  // files are deleted at the next launch.
  const exportDirectory = new Directory(Paths.cache, 'exports');
  if (exportDirectory.exists) exportDirectory.delete();

  return {
    async shareView(view, title) {
      const uri = await captureRef(view, { format: 'png', result: 'tmpfile' });
      await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title });
    },
    async shareFile({ name, mimeType, content }) {
      const file = new File(exportDirectory, name);
      file.create({ intermediates: true, overwrite: true });
      await file.write(content);
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
