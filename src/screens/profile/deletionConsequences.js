import {PROVIDER_NAMES} from '../../data/providerNames';
import {formatQuantity} from '../../utils/format';

/** Return ListRow props for each effect that deletion has on `user`. */
export function listDeletionConsequences(user) {
  const providerName = PROVIDER_NAMES[user.authProvider];
  return [
    {
      icon: 'eye-off-outline',
      title: 'Your profile disappears now',
      subtitle: 'Your ratings stay, shown as “Former member”.',
    },
    user.role === 'organizer' && {
      icon: 'calendar-outline',
      title: 'Your events are cancelled',
      subtitle: 'People who joined are told, and draw entries are refunded.',
    },
    {
      icon: 'ticket-outline',
      title: 'You give up your spots',
      subtitle: 'You leave every upcoming event and waitlist.',
    },
    {
      icon: 'gift-outline',
      title:
        user.coinBalance > 0
          ? `You lose ${formatQuantity(user.coinBalance, 'coin')}`
          : 'You lose your draw entries',
      subtitle: 'Open entries can no longer win, and prize codes are gone.',
    },
    {
      icon: 'trash-outline',
      title: 'Your data is erased within 30 days',
      subtitle: 'That includes your name, email, photos and review text.',
    },
    {
      icon: 'unlink-outline',
      title: `${providerName} sign-in is unlinked`,
      subtitle: `If Hereabouts is still listed in your ${providerName} account settings, remove it there too.`,
    },
  ].filter(Boolean);
}
