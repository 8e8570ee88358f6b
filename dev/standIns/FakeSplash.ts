export class FakeSplash {
  isVisible = true;

  async hide() {
    this.isVisible = false;
  }
}
