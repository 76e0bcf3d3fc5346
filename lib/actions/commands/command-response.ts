import { formatCommandTarget, type Command } from '../../domain/command';
import { getJobById } from '../../domain/job';
import { describeActionError, type TextContext } from '../../format/error-text';
import { t } from '../../i18n';
import type { CommandReply } from '../../services/command-inbox';
import type { NotificationText } from '../../services/notifier';
import type { ActionError } from '../action';
import type { AppRequest } from '../app-request';
import type { CommandOutcome } from './perform-command';

/** How the user learns the result: spoken, by a notification, or on screen. */
export interface CommandResponse {
  commandId: string;
  reply: CommandReply;
  notification?: NotificationText;
  request?: AppRequest;
}

export function createSuccessResponse(
  { id, source }: Command,
  { text: resultText, limitWarning }: CommandOutcome,
): CommandResponse {
  const text = limitWarning ? `${resultText} ${limitWarning}` : resultText;
  const response: CommandResponse = { commandId: id, reply: { status: 'done', text } };
  if (source === 'shortcut')
    response.request = { kind: 'showMessage', tone: limitWarning ? 'warning' : 'success', text };
  if (source === 'widget' && limitWarning) {
    response.notification = { title: t('notifications.limitTitle'), body: limitWarning };
  }
  return response;
}

function createRefusalReply(
  command: Command,
  error: ActionError,
  context: TextContext,
): CommandReply {
  if (error.code === 'shiftActive' && command.source !== 'widget') {
    return {
      status: 'confirmationRequired',
      text: t('commands.confirmSwitch', {
        activeJob: getJobById(context.jobs, error.shift.jobId).name,
        job: getJobById(context.jobs, error.jobId).name,
      }),
      confirmTarget: formatCommandTarget('start', error.shift.id, error.jobId),
    };
  }
  return {
    status: error.code === 'jobRequired' ? 'jobRequired' : 'refused',
    text: error.code === 'shiftChanged' ? t('commands.stale') : describeActionError(error, context),
  };
}

function getRefusalRequest(error: ActionError, text: string): AppRequest {
  switch (error.code) {
    case 'readOnly':
      return { kind: 'open', page: 'paywall' };
    case 'noJobs':
      return { kind: 'open', page: 'new-job' };
    case 'endTimeRequired':
      return { kind: 'open', page: 'finish' };
    case 'jobRequired':
      return { kind: 'askToStart', job: null };
    case 'shiftActive':
      return { kind: 'askToStart', job: error.jobId };
    default:
      return { kind: 'showMessage', tone: 'warning', text };
  }
}

export function createRefusalResponse(
  command: Command,
  error: ActionError,
  context: TextContext,
): CommandResponse {
  const reply = createRefusalReply(command, error, context);
  const response: CommandResponse = { commandId: command.id, reply };
  if (command.source === 'shortcut') response.request = getRefusalRequest(error, reply.text);
  // A stale press is usually a double tap, which does not merit a notification.
  if (command.source === 'widget' && error.code !== 'shiftChanged') {
    response.notification = { title: t('notifications.refusedTitle'), body: reply.text };
  }
  return response;
}
