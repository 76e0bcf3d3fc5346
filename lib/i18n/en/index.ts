import { commands, widget } from './commands';
import { common, errors, tabs } from './common';
import { legal } from './legal';
import { limits, notifications } from './limits';
import { pay } from './pay';
import { exporting, pdf, reports } from './reports';
import { paywall, settings } from './settings';
import { history, job, shift, today } from './tracking';
import { backup, importing } from './transfer';

export const en = {
  backup,
  commands,
  common,
  errors,
  exporting,
  history,
  importing,
  job,
  legal,
  limits,
  notifications,
  pay,
  paywall,
  pdf,
  reports,
  settings,
  shift,
  tabs,
  today,
  widget,
};
