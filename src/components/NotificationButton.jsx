import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {useUnreadCount} from '../hooks/useNotifications';
import {useRequireSignIn} from '../hooks/useRequireSignIn';
import {radii, spacing} from '../theme';
import {IconButton, Text} from './ui';

const MAX_SHOWN_COUNT = 9;

export function NotificationButton() {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const requireSignIn = useRequireSignIn();
  const unreadCount = useUnreadCount();

  return (
    <IconButton
      icon="notifications-outline"
      label={
        unreadCount ? `Notifications, ${unreadCount} unread` : 'Notifications'
      }
      variant="header"
      onPress={() => requireSignIn(() => navigation.navigate('Notifications'))}>
      {unreadCount > 0 && (
        <View style={[styles.badge, {backgroundColor: colors.accent}]}>
          <Text variant="tab" color="onAccent" allowFontScaling={false}>
            {unreadCount > MAX_SHOWN_COUNT
              ? `${MAX_SHOWN_COUNT}+`
              : unreadCount}
          </Text>
        </View>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 17,
    height: 17,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
});
