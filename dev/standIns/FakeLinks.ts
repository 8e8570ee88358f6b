import type { LinkService } from '../../services/links/LinkService';

export class FakeLinks implements LinkService {
  openedUrls: string[] = [];
  settingsOpenCount = 0;

  async openUrl(url: string) {
    this.openedUrls.push(url);
  }

  async openSystemSettings() {
    this.settingsOpenCount += 1;
  }
}
