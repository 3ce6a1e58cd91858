import { useTownSearch } from '@/hooks/use-town-search';
import type { Camera } from '@domain/geo/camera';
import { type ReactNode, useState } from 'react';
import { QueryHint } from '../search/query-hint';
import { TownRows } from '../search/town-rows';
import { EmptyState } from '../ui/empty-state';
import { Intro } from '../ui/intro';
import { ScrollContent } from '../ui/scroll-content';
import { SearchField } from '../ui/search-field';

interface CityPickerProps {
  onSelect(camera: Camera): void;
}

const MAX_TOWNS = 8;

function TownResults({ text, onSelect }: CityPickerProps & { text: string }): ReactNode {
  const towns = useTownSearch(text, null, MAX_TOWNS);
  if (towns.length === 0)
    return (
      <EmptyState icon="search-x" title="No town found" message="Check the spelling, or try a larger town nearby." />
    );
  return <TownRows towns={towns} onSelect={onSelect} />;
}

export function CityPicker({ onSelect }: CityPickerProps): ReactNode {
  const [text, setText] = useState('');
  return (
    <ScrollContent>
      <Intro title="Pick a city" message="The map opens there. You can go anywhere afterwards." />
      <SearchField autoFocus label="Search for a city" value={text} onChangeText={setText} />
      <QueryHint text={text}>
        <TownResults text={text} onSelect={onSelect} />
      </QueryHint>
    </ScrollContent>
  );
}
