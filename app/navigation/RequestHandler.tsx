import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useRuntime, useRuntimeState } from '../../hooks/runtime-context';
import { useUiStore } from '../../hooks/ui-store';
import { useToast } from '../../hooks/use-toast';
import { parseLink, type AppRequest, type LinkPage } from '../../lib/actions/app-request';
import { useEditors } from '../flows/use-editors';
import { useStartFlow } from '../flows/use-start-flow';
import { useStopFlow } from '../flows/use-stop-flow';
import type { TabRoutes } from './routes';

/** Carries out what a link, a notification or a shortcut asked for. Editors still guard their drafts. */
export function RequestHandler(): null {
  const { store, services } = useRuntime();
  const uiStore = useUiStore();
  const request = useRuntimeState((state) => state.request);
  const navigation = useNavigation();
  const showToast = useToast();
  const { openNewJob } = useEditors();
  const { askToStart } = useStartFlow();
  const { askToFinish } = useStopFlow();

  function openTab(screen: keyof TabRoutes): void {
    navigation.navigate('Tabs', { screen }, { pop: true });
  }

  const pageOpeners: Record<LinkPage, () => void> = {
    today: () => openTab('Today'),
    jobs: () => openTab('Jobs'),
    history: () => openTab('History'),
    reports: () => openTab('Reports'),
    settings: () => navigation.navigate('Settings', undefined, { pop: true }),
    paywall: () => navigation.navigate('Paywall', undefined, { pop: true }),
    'new-job': openNewJob,
    finish: () => void askToFinish(),
  };

  const handleRequest = useEffectEvent((pendingRequest: AppRequest) => {
    uiStore.getState().overlay?.cancel();
    if (pendingRequest.kind === 'open') pageOpeners[pendingRequest.page]();
    if (pendingRequest.kind === 'askToStart') void askToStart(pendingRequest.job);
    if (pendingRequest.kind === 'showMessage')
      showToast({ tone: pendingRequest.tone, text: pendingRequest.text });
  });

  useEffect(() => {
    void services.system
      .getLaunchLink()
      .then((url) => url && store.setState({ request: parseLink(url) }));
  }, [services, store]);

  useEffect(() => {
    if (!request) return;
    store.setState({ request: null });
    handleRequest(request);
  }, [request, store]);

  return null;
}
