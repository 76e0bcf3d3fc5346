import { useNavigation } from '@react-navigation/native';
import { useFormatter, useGetOverview, useRuntime } from '../../hooks/runtime-context';
import { useToast } from '../../hooks/use-toast';
import type { Action, ActionError, ActionResult } from '../../lib/actions/action';
import { describeActionError } from '../../lib/format/error-text';

export type RunAction = <Input, Output>(
  action: Action<Input, Output>,
  input: Input,
  handledCodes?: ActionError['code'][],
) => Promise<ActionResult<Output>>;

/** Runs an action and shows any refusal, except those in `handledCodes`, which the caller shows. */
export function useActionRunner(): RunAction {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const getOverview = useGetOverview();
  const showToast = useToast();
  return async (action, input, handledCodes = []) => {
    const result = await runtime.execute(action, input);
    if (result.ok || handledCodes.includes(result.error.code)) return result;
    if (result.error.code === 'readOnly') {
      navigation.navigate('Paywall');
    } else {
      showToast({
        tone: 'error',
        text: describeActionError(result.error, { ...getOverview(), formatter }),
      });
    }
    return result;
  };
}
