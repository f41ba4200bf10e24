import {useState} from 'react';
import {ReportSheet} from '../../components/community/ReportSheet';
import {Header, IconButton, QueryScrollView, Screen} from '../../components/ui';
import {useEnterDraw} from '../../hooks/useDraws';
import {useLiveDraw} from '../../hooks/useLiveDraws';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {CURRENT_USER_KEY} from '../../services/queryKeys';
import {DrawSkeleton} from './DrawSkeleton';
import {EntryConfirmation} from './EntryConfirmation';
import {EntryForm} from './EntryForm';

export function EnterDrawScreen({navigation, route}) {
  const {drawId} = route.params;
  const query = useLiveDraw(drawId);
  const entryMutation = useEnterDraw(drawId);
  const [isReporting, setIsReporting] = useState(false);
  useRefetchOnFocus(CURRENT_USER_KEY);

  function renderBody() {
    if (!query.data) {
      return <QueryScrollView query={query} skeleton={<DrawSkeleton />} />;
    }
    if (entryMutation.isSuccess) {
      return <EntryConfirmation draw={query.data} entry={entryMutation.data} />;
    }
    return <EntryForm query={query} entryMutation={entryMutation} />;
  }

  return (
    <Screen>
      <Header
        title="Enter draw"
        onBack={navigation.goBack}
        actions={
          <IconButton
            icon="flag-outline"
            label="Report this draw"
            variant="header"
            onPress={() => setIsReporting(true)}
          />
        }
      />
      {renderBody()}
      <ReportSheet
        isVisible={isReporting}
        target={{type: 'draw', id: drawId}}
        onClose={() => setIsReporting(false)}
      />
    </Screen>
  );
}
