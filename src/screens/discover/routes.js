import {EventDetailScreen} from '../event/EventDetailScreen';
import {FavoritesScreen} from '../favorites/FavoritesScreen';
import {SearchScreen} from '../search/SearchScreen';
import {DiscoverScreen} from './DiscoverScreen';

export const tabScreens = {
  Discover: DiscoverScreen,
  Favorites: FavoritesScreen,
};
export const publicScreens = {
  EventDetail: EventDetailScreen,
  Search: SearchScreen,
};
export const memberScreens = {};
