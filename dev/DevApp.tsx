import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { App } from '../app/App';
import { AppProviders } from '../app/AppProviders';
import type { DevTools } from './dev-tools';
import { Gallery } from './Gallery';

export function DevApp({ tools }: { tools: DevTools }): ReactElement {
  if (!useStore(tools.store, (state) => state.isGalleryShown))
    return <App runtime={tools.runtime} />;
  return (
    <AppProviders runtime={tools.runtime}>
      <Gallery onExit={() => tools.store.setState({ isGalleryShown: false })} />
    </AppProviders>
  );
}
