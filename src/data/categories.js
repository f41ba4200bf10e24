export const MAX_FAVORITE_CATEGORIES = 5;

/** `icon` is the Ionicons glyph of the category's map pin. */
export const CATEGORIES = [
  {
    id: 'music',
    name: 'Music',
    icon: 'musical-notes',
    image: require('../assets/categories/music.png'),
  },
  {
    id: 'food',
    name: 'Food & drink',
    icon: 'restaurant',
    image: require('../assets/categories/food.png'),
  },
  {
    id: 'arts',
    name: 'Arts',
    icon: 'color-palette',
    image: require('../assets/categories/arts.png'),
  },
  {
    id: 'nightlife',
    name: 'Nightlife',
    icon: 'wine',
    image: require('../assets/categories/nightlife.png'),
  },
  {
    id: 'sports',
    name: 'Sports',
    icon: 'barbell',
    image: require('../assets/categories/sports.png'),
  },
  {
    id: 'outdoors',
    name: 'Outdoors',
    icon: 'leaf',
    image: require('../assets/categories/outdoors.png'),
  },
  {
    id: 'wellness',
    name: 'Wellness',
    icon: 'flower',
    image: require('../assets/categories/wellness.png'),
  },
  {
    id: 'family',
    name: 'Family',
    icon: 'balloon',
    image: require('../assets/categories/family.png'),
  },
  {
    id: 'stage',
    name: 'Stage',
    icon: 'mic',
    image: require('../assets/categories/stage.png'),
  },
  {
    id: 'learning',
    name: 'Learning',
    icon: 'bulb',
    image: require('../assets/categories/learning.png'),
  },
  {
    id: 'markets',
    name: 'Markets',
    icon: 'bag-handle',
    image: require('../assets/categories/markets.png'),
  },
  {
    id: 'community',
    name: 'Community',
    icon: 'people',
    image: require('../assets/categories/community.png'),
  },
];

export function getCategory(categoryId) {
  return CATEGORIES.find(category => category.id === categoryId);
}
