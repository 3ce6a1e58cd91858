import { useAccountAction } from '@/hooks/use-account-action';
import { useLastCamera } from '@/hooks/use-last-camera';
import { useScope } from '@/hooks/use-scope';
import { getKeepOfflinePath, openPlace, openTab } from '@/lib/navigation';
import { rememberSearch } from '@/store/account/local-state';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { Row, RowGroup } from '../ui/row';
import { Screen } from '../ui/screen';
import { ScrollContent } from '../ui/scroll-content';
import { SearchField } from '../ui/search-field';
import { SearchResults } from './search-results';

export function SearchScreen(): ReactNode {
  const { recentSearches, mapSelection } = useScope();
  const recentQueries = useStore(recentSearches, (state) => state.queries);
  const runAccountAction = useAccountAction();
  const center = useLastCamera();
  const [text, setText] = useState('');

  return (
    <Screen title={<SearchField autoFocus label="Search places and towns" value={text} onChangeText={setText} />}>
      {text === '' && recentQueries.length > 0 ? (
        <ScrollContent>
          <RowGroup title="Recent searches">
            {recentQueries.map((query) => (
              <Row key={query} icon="clock" title={query} onPress={() => setText(query)} />
            ))}
          </RowGroup>
          <Button
            variant="plain"
            label="Clear recent searches"
            onPress={() => recentSearches.setState({ queries: [] })}
          />
        </ScrollContent>
      ) : (
        <SearchResults
          text={text}
          center={center}
          onSelectPlace={(place) => {
            rememberSearch(recentSearches, text);
            openPlace(place.id);
          }}
          onSelectCamera={(requestedCamera) => {
            rememberSearch(recentSearches, text);
            mapSelection.setState({ requestedCamera, placeId: null, list: null });
            openTab('/');
          }}
          renderTrailing={(town, camera) => (
            <IconButton
              icon="download"
              iconColor="colorMuted"
              label={`Keep ${town.name} offline`}
              onPress={() => runAccountAction({ kind: 'navigate', path: getKeepOfflinePath(camera) })}
            />
          )}
        />
      )}
    </Screen>
  );
}
