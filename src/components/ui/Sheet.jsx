import {Portal} from '@gorhom/portal';
import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useId, useState} from 'react';
import {Keyboard} from 'react-native';
import {useAndroidBack} from '../../hooks/useAndroidBack';
import {SHEET_ANIMATION_MS, SheetPanel} from './SheetPanel';

/**
 * A bottom sheet as tall as its content. The content renders in a portal at the
 * navigator's root: it cannot read the screen's contexts, and a text field's
 * state belongs in a component inside the sheet.
 *
 * @param {{isVisible: boolean, onClose: () => void, title?: string,
 *   headerAction?: object, children: object}} props
 */
export function Sheet({isVisible, onClose, ...content}) {
  const [isMounted, setIsMounted] = useState(false);
  // The portal host lists its nodes without keys, which would mix up two sheets.
  const key = useId();
  const navigation = useContext(NavigationContext);
  useAndroidBack(isVisible, onClose);

  // A link or a notification can open another screen under the sheet.
  useEffect(
    () => (isVisible ? navigation?.addListener('blur', onClose) : undefined),
    [isVisible, navigation, onClose],
  );

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
      setIsMounted(true);
      return undefined;
    }
    const timer = setTimeout(() => setIsMounted(false), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible]);

  return (
    isMounted && (
      <Portal>
        <SheetPanel
          key={key}
          isVisible={isVisible}
          onClose={onClose}
          content={content}
        />
      </Portal>
    )
  );
}
