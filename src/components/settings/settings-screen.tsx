import { useScope } from '@/hooks/use-scope';
import { showFailure } from '@/lib/toast';
import { openMailComposer } from '@/services/device/hand-off';
import { type Preferences, usePreferences } from '@/store/use-preferences';
import { router } from 'expo-router';
import { capitalize } from 'lodash-es';
import type { ReactNode } from 'react';
import { showMenu } from '../ui/menu';
import { Row, RowGroup } from '../ui/row';
import { Screen } from '../ui/screen';
import { ScrollContent } from '../ui/scroll-content';
import { Text } from '../ui/text';
import { AccountDataRows, AccountRows } from './account-rows';
import { StorageRow } from './storage-row';

const APPEARANCES: Preferences['appearance'][] = ['system', 'light', 'dark'];

function showAppearanceMenu(): void {
  showMenu({
    title: 'Appearance',
    actions: APPEARANCES.map((appearance) => ({
      title: capitalize(appearance),
      isChecked: appearance === usePreferences.getState().appearance,
      onSelect: () => usePreferences.setState({ appearance }),
    })),
  });
}

export function SettingsScreen(): ReactNode {
  const { contactEmail, appVersion } = useScope().services.settings;
  const appearance = usePreferences((state) => state.appearance);
  return (
    <Screen title="Settings">
      <ScrollContent>
        <AccountRows />
        <RowGroup title="This phone">
          <Row
            role="link"
            icon="sun-moon"
            title="Appearance"
            description={capitalize(appearance)}
            onPress={showAppearanceMenu}
          />
          <StorageRow />
        </RowGroup>
        <RowGroup title="About Backlane">
          <Row
            role="link"
            icon="message-square"
            title="Send feedback"
            description="Tell us what is broken or missing"
            onPress={() => router.navigate('/settings/feedback')}
          />
          <Row
            role="link"
            icon="heart-handshake"
            title="Community rules"
            description="What belongs on the map"
            onPress={() => router.navigate('/settings/rules')}
          />
          <Row
            role="link"
            icon="lock"
            title="Privacy"
            description="What we keep and who sees it"
            onPress={() => router.navigate('/settings/privacy')}
          />
          <Row
            role="link"
            icon="mail"
            title="Contact us"
            description={contactEmail}
            onPress={() => openMailComposer(contactEmail).catch(showFailure)}
          />
          <Row
            role="link"
            icon="scale"
            title="Credits"
            description="Open data and software"
            onPress={() => router.navigate('/settings/credits')}
          />
        </RowGroup>
        <AccountDataRows />
        <Text variant="caption" text="center">
          Backlane {appVersion}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
