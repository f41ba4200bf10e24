import {Modal, Pressable, StyleSheet, Text, View} from 'react-native';

/** Stands in for a system dialog. `actions` is a list of `{label, onPress}`. */
export function FakeDialog({title, actions, onCancel, children}) {
  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text role="heading" style={styles.title}>
            {title}
          </Text>
          {children}
          {[...actions, {label: 'Cancel', onPress: onCancel}].map(action => (
            <Pressable
              key={action.label}
              role="button"
              onPress={() => action.onPress()}
              style={({pressed}) => [styles.action, pressed && styles.pressed]}>
              <Text style={styles.actionLabel}>{action.label}</Text>
            </Pressable>
          ))}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#00000080',
  },
  dialog: {
    width: 288,
    borderRadius: 20,
    overflow: 'hidden',
    backgroundColor: '#FFFFFF',
  },
  title: {
    padding: 20,
    fontFamily: 'Figtree-Bold',
    fontSize: 17,
    textAlign: 'center',
    color: '#17203A',
  },
  action: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: '#E1E6F0',
  },
  pressed: {backgroundColor: '#EBEFF7'},
  actionLabel: {fontFamily: 'Figtree-Bold', fontSize: 16, color: '#1A56C4'},
});
