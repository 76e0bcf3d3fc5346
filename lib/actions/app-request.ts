import { REMINDER_NOTIFICATION_ID } from '../domain/alerts';

const LINK_PAGES = [
  'today',
  'jobs',
  'history',
  'reports',
  'settings',
  'paywall',
  'new-job',
  'finish',
] as const;
export type LinkPage = (typeof LINK_PAGES)[number];

/**
 * Something that a link, a notification or a shortcut wants the UI to show. Any app can open a
 * link, so a request navigates or asks, and never writes by itself.
 */
export type AppRequest =
  | { kind: 'open'; page: LinkPage }
  /** Asks whether to start the job with this id or name, or which job if it matches none. */
  | { kind: 'askToStart'; job: string | null }
  | { kind: 'showMessage'; tone: 'success' | 'warning'; text: string };

export function createLink(page: LinkPage): string {
  return `hourwick://${page}`;
}

export function parseLink(url: string): AppRequest | null {
  const [, path, query] = /^hourwick:\/\/([a-z-]+)\/?(?:\?(.*))?$/.exec(url) ?? [];
  if (path === 'start') return { kind: 'askToStart', job: new URLSearchParams(query).get('job') };
  const page = LINK_PAGES.find((candidate) => candidate === path);
  return page ? { kind: 'open', page } : null;
}

export function getNotificationRequest(notificationId: string): AppRequest {
  return { kind: 'open', page: notificationId === REMINDER_NOTIFICATION_ID ? 'finish' : 'today' };
}
