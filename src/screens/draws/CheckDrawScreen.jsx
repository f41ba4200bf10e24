import {Header, QueryScrollView, Screen} from '../../components/ui';
import {useDraw, useDrawReceipt} from '../../hooks/useDraws';
import {DrawSkeleton} from './DrawSkeleton';
import {VerificationReport} from './VerificationReport';

export function CheckDrawScreen({navigation, route}) {
  const {drawId} = route.params;
  const query = useDraw(drawId);
  const receipt = useDrawReceipt(drawId);
  // A copy cached before the draw closed has no seed yet.
  const isReady = Boolean(query.data?.seed) && receipt !== undefined;

  return (
    <Screen>
      <Header title="Check this draw" onBack={navigation.goBack} />
      <QueryScrollView
        query={{...query, data: isReady ? query.data : undefined}}
        skeleton={<DrawSkeleton />}>
        {draw => <VerificationReport draw={draw} receipt={receipt} />}
      </QueryScrollView>
    </Screen>
  );
}
