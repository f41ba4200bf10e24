import {useState} from 'react';
import {
  QueryFallback,
  SearchField,
  ShowMoreButton,
  Skeleton,
  Text,
} from '../../components/ui';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useParticipants} from '../../hooks/useParticipants';
import {radii, sizes} from '../../theme';
import {ParticipantRow} from './ParticipantRow';

export function ParticipantList({event}) {
  const [searchText, setSearchText] = useState('');
  const query = useParticipants(event.id, useDebouncedValue(searchText.trim()));

  return (
    <>
      <SearchField
        label="Search by name"
        value={searchText}
        onChangeText={setSearchText}
      />
      {query.data === undefined && (
        <QueryFallback
          query={query}
          skeleton={
            <Skeleton height={sizes.touchTarget} radius={radii.field} />
          }
        />
      )}
      {query.data?.length === 0 && (
        <Text color="textSecondary">Nobody by that name has joined.</Text>
      )}
      {query.data?.map(participant => (
        <ParticipantRow
          key={participant.userId}
          event={event}
          participant={participant}
        />
      ))}
      <ShowMoreButton query={query} />
    </>
  );
}
