import {useNavigation} from '@react-navigation/native';
import {useAuth} from '../../context/AuthContext';
import {useLiveDraw} from '../../hooks/useLiveDraws';
import {useNow} from '../../hooks/useNow';
import {useRequireSignIn} from '../../hooks/useRequireSignIn';
import {getDrawStatus} from '../../utils/draws';
import {DrawBanner} from './DrawBanner';

function getAction(draw, isOrganizer, now) {
  if (isOrganizer) {
    return {label: 'Manage', screen: 'DrawManage'};
  }
  if (draw.viewer?.isWinner) {
    return {label: 'My prize', screen: 'PrizeCode'};
  }
  return {
    open: {label: 'Enter', ariaLabel: 'Enter draw', screen: 'EnterDraw'},
    drawn: {label: 'Result', screen: 'CheckDraw', isPublic: true},
  }[getDrawStatus(draw, now)];
}

export function LiveDrawBanner({event}) {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const {user} = useAuth();
  const {data: liveDraw} = useLiveDraw(event.draw.id);
  // The event's own summary is shown until the full draw has loaded.
  const draw = liveDraw ?? event.draw;
  const action = getAction(draw, user?.id === event.organizer.id, useNow());

  function handlePress() {
    const openScreen = () =>
      navigation.navigate(action.screen, {drawId: draw.id});
    return action.isPublic ? openScreen() : requireSignIn(openScreen);
  }

  return (
    <DrawBanner
      draw={draw}
      entryCount={liveDraw?.viewer.entryCount ?? event.draw.myEntryCount}
      action={
        action && {
          label: action.label,
          'aria-label': action.ariaLabel ?? action.label,
          onPress: handlePress,
        }
      }
    />
  );
}
