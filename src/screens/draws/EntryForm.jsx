import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {BottomBar, Button, Notice, QueryScrollView} from '../../components/ui';
import {useAuth} from '../../context/AuthContext';
import {useNow} from '../../hooks/useNow';
import {useOpenTab} from '../../hooks/useOpenTab';
import {getErrorMessage} from '../../services/ApiError';
import {isOutcomeUnknown} from '../../services/drawReceipts';
import {spacing} from '../../theme';
import {
  formatCoins,
  getEntryRestriction,
  getMaxEntryCount,
} from '../../utils/draws';
import {EntryCountCard} from './EntryCountCard';
import {OfficialRulesCard} from './OfficialRulesCard';
import {PrizeCard} from './PrizeCard';

export function EntryForm({query, entryMutation}) {
  const draw = query.data;
  const navigation = useNavigation();
  const {user} = useAuth();
  const openTab = useOpenTab();
  const scrollViewRef = useRef(null);
  const [chosenCount, setChosenCount] = useState(1);
  const [isRulesChecked, setIsRulesChecked] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const restriction = getEntryRestriction(draw, user, useNow());
  const maxCount = getMaxEntryCount(draw, user);
  const count = Math.min(chosenCount, maxCount);
  const isFirstEntry = draw.viewer.entryCount === 0;
  const {error, isPending, mutate, variables} = entryMutation;

  function submitEntry() {
    setHasSubmitted(true);
    if (isFirstEntry && !isRulesChecked) {
      scrollViewRef.current?.scrollToEnd();
    } else {
      mutate({count, rulesAccepted: true, entryCost: draw.entryCost});
    }
  }

  function renderActions() {
    if (error && isOutcomeUnknown(error)) {
      const message = `${getErrorMessage(error)} You won’t be charged twice.`;
      return (
        <>
          <Notice tone="danger" message={message} />
          <Button label="Try again" onPress={() => mutate(variables)} />
        </>
      );
    }
    // A retry can be pending after its first attempt has used up the limit.
    if (restriction && !isPending) {
      const {title, message, canEarnCoins} = restriction;
      return (
        <>
          <Notice title={title} message={message} />
          <Button
            label={canEarnCoins ? 'Earn more coins' : 'See my entries'}
            onPress={() =>
              canEarnCoins
                ? navigation.navigate('EarnCoins')
                : openTab('Rewards', {segment: 'entries'})
            }
          />
        </>
      );
    }
    return (
      <>
        {error && <Notice tone="danger" message={error.message} />}
        <Button
          label={`Enter for ${formatCoins((isPending ? variables.count : count) * draw.entryCost)}`}
          isPending={isPending}
          onPress={submitEntry}
        />
      </>
    );
  }

  return (
    <>
      <QueryScrollView ref={scrollViewRef} query={query}>
        {() => (
          <>
            <PrizeCard draw={draw} />
            {!restriction && (
              <EntryCountCard
                draw={draw}
                balance={user.coinBalance}
                count={count}
                maxCount={maxCount}
                onChange={newCount => {
                  setChosenCount(newCount);
                  // Resetting a pending mutation would hide its result.
                  if (error) {
                    entryMutation.reset();
                  }
                }}
              />
            )}
            <OfficialRulesCard
              draw={draw}
              needsConsent={isFirstEntry && !restriction}
              isChecked={isRulesChecked}
              hasError={hasSubmitted && !isRulesChecked}
              onCheckedChange={setIsRulesChecked}
            />
          </>
        )}
      </QueryScrollView>
      <BottomBar>
        <View style={styles.actions}>{renderActions()}</View>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {flex: 1, gap: spacing.md},
});
