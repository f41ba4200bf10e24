import {useState} from 'react';
import {ActionSheet, ListRow} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';

const APPEARANCES = {
  system: {title: 'System', icon: 'phone-portrait-outline'},
  light: {title: 'Light', icon: 'sunny-outline'},
  dark: {title: 'Dark', icon: 'moon-outline'},
};

export function AppearanceRow() {
  const {appearance, setAppearance} = useTheme();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <ListRow
        icon="contrast-outline"
        title="Appearance"
        value={APPEARANCES[appearance].title}
        onPress={() => setIsChoosing(true)}
      />
      <ActionSheet
        isVisible={isChoosing}
        title="Appearance"
        onClose={() => setIsChoosing(false)}
        actions={Object.entries(APPEARANCES).map(([name, rowProps]) => ({
          ...rowProps,
          isSelected: name === appearance,
          onPress: () => setAppearance(name),
        }))}
      />
    </>
  );
}
