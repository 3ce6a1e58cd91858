import { AppProviders } from '@/components/root/app-providers';
import type { Services } from '@/services/contracts/services';
import { startSession } from '@/store/session';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

/** Starts the app on the services that an entry point built. */
export function startApp(services: Services): void {
  const session = startSession(services);
  const routes = require.context('./app');

  function App(): ReactNode {
    return (
      <AppProviders session={session}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  }

  registerRootComponent(App);
}
