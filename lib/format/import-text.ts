import { t } from '../i18n';
import type { FileProblem } from '../import/file-text';
import type { SkippedRow } from '../import/skipped-row';

const MAX_QUOTED_LENGTH = 60;

export function describeFileProblem({ code, values }: FileProblem): string {
  return t(`importing.fileProblems.${code}`, { replace: values });
}

export function describeSkipReason({ reason, value }: SkippedRow): string {
  return t(`importing.skipReasons.${reason}`, { value: value.slice(0, MAX_QUOTED_LENGTH) });
}
