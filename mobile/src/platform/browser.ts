export interface SystemBrowser {
  /**
   * Leaves the app for `url`. On a phone it resolves once the browser has opened. On the web it
   * resolves only if the user returns to the same page.
   */
  openUrl(url: string): Promise<void>;
}
