import { expect, type Page } from '@playwright/test';

/**
 * Reloads `page` with a fake `Notification` class, because a test can neither answer the browser's
 * prompt nor click a system notification. The fake prompt grants the permission.
 */
export async function installFakeNotifications(page: Page, permission: NotificationPermission) {
  await page.addInitScript(initialPermission => {
    class FakeNotification extends EventTarget {
      constructor(title: string) {
        super();
        window.displayedNotifications.set(this, title);
      }
      close() {
        window.displayedNotifications.delete(this);
      }
    }
    Object.assign(FakeNotification, {
      permission: initialPermission,
      async requestPermission() {
        return Object.assign(FakeNotification, { permission: 'granted' }).permission;
      },
    });
    Object.assign(window, { Notification: FakeNotification, displayedNotifications: new Map() });
  }, permission);
  await page.reload();
}

export const expectNotificationTitles = (page: Page, expected: string[]) =>
  expect
    .poll(() => page.evaluate(() => [...window.displayedNotifications.values()]))
    .toEqual(expected);

export const clickFirstNotification = (page: Page) =>
  page.evaluate(() => {
    const [notification] = window.displayedNotifications.keys();
    notification.dispatchEvent(new Event('click'));
  });

declare global {
  interface Window {
    /** The title of each fake notification that is open. */
    displayedNotifications: Map<EventTarget, string>;
  }
}
