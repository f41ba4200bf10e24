import {CheckDrawScreen} from '../draws/CheckDrawScreen';
import {DrawManageScreen} from '../draws/DrawManageScreen';
import {DrawSetupScreen} from '../draws/DrawSetupScreen';
import {EnterDrawScreen} from '../draws/EnterDrawScreen';
import {PrizeCodeScreen} from '../draws/PrizeCodeScreen';
import {CoinHistoryScreen} from './CoinHistoryScreen';
import {RewardsScreen} from './RewardsScreen';

export const tabScreens = {Rewards: RewardsScreen};

export const publicScreens = {CheckDraw: CheckDrawScreen};

export const memberScreens = {
  CoinHistory: CoinHistoryScreen,
  DrawManage: DrawManageScreen,
  DrawSetup: DrawSetupScreen,
  EnterDraw: EnterDrawScreen,
  PrizeCode: PrizeCodeScreen,
};
