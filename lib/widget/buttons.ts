import { createLink, type LinkPage } from '../actions/app-request';
import { formatCommandTarget } from '../domain/command';
import { listRecentJobs, type Job } from '../domain/job';
import type { Overview } from '../domain/overview';
import type { Shift } from '../domain/shift';
import { t } from '../i18n';
import type { WidgetButton, WidgetSnapshot } from '../services/widgets';

const START_BUTTON_COUNT = 2;

function createLinkButton(label: string, page: LinkPage): WidgetButton {
  return { icon: 'open', label, accessibilityLabel: label, isPrimary: true, url: createLink(page) };
}

function listStartButtons(jobs: readonly Job[]): WidgetButton[] {
  return listRecentJobs(jobs)
    .slice(0, START_BUTTON_COUNT)
    .map((job, index) => ({
      icon: 'start',
      label: job.name,
      accessibilityLabel: t('widget.startJob', { job: job.name }),
      isPrimary: index === 0,
      target: formatCommandTarget('start', '', job.id),
    }));
}

function listShiftButtons(shift: Shift): WidgetButton[] {
  const verbs = [shift.state === 'onBreak' ? 'resume' : 'break', 'stop'] as const;
  return verbs.map((verb) => ({
    icon: verb === 'resume' ? 'start' : verb,
    label: t(`shift.${verb}`),
    accessibilityLabel: t(`shift.${verb}`),
    isPrimary: verb === 'stop',
    target: formatCommandTarget(verb, shift.id),
  }));
}

export function listWidgetButtons(
  state: WidgetSnapshot['state'],
  { activeShift, jobs }: Overview,
): WidgetButton[] {
  if (state === 'expired') return [createLinkButton(t('widget.seePlans'), 'paywall')];
  if (state === 'noJobs') return [createLinkButton(t('widget.addJob'), 'new-job')];
  if (state === 'needsReview') return [createLinkButton(t('widget.review'), 'finish')];
  return activeShift ? listShiftButtons(activeShift) : listStartButtons(jobs);
}
