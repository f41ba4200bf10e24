import {useState} from 'react';
import {Header, Screen, SegmentedControl} from '../../components/ui';
import {useModerationSummary} from '../../hooks/useModeration';
import {joinDetails} from '../../utils/format';
import {DecisionHistory} from './DecisionHistory';
import {EventQueue} from './EventQueue';
import {ReportQueue} from './ReportQueue';

const MAX_SHOWN_COUNT = 99;

function formatSegmentLabel(name, count) {
  return joinDetails(
    name,
    count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count,
  );
}

export function ModerationScreen({navigation}) {
  const [segment, setSegment] = useState('events');
  const {data: summary} = useModerationSummary();
  const segments = [
    {value: 'events', label: formatSegmentLabel('Events', summary?.eventCount)},
    {
      value: 'reports',
      label: formatSegmentLabel('Reports', summary?.reportCount),
    },
    {value: 'history', label: 'History'},
  ];

  return (
    <Screen>
      <Header title="Moderation" onBack={navigation.goBack}>
        <SegmentedControl
          segments={segments}
          value={segment}
          onChange={setSegment}
        />
      </Header>
      {segment === 'events' && <EventQueue />}
      {segment === 'reports' && <ReportQueue />}
      {segment === 'history' && <DecisionHistory />}
    </Screen>
  );
}
