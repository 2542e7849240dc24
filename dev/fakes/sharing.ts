import type { SharedFile, Sharing } from '@fettle/mobile/providers/services/app-services.ts';

export class FakeSharing implements Sharing {
  readonly sharedViewTitles: string[] = [];
  readonly sharedFiles: SharedFile[] = [];
  readonly sharedTexts: string[] = [];

  async shareView(_view: unknown, title: string): Promise<void> {
    this.sharedViewTitles.push(title);
  }

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}
