import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

/** Sets the parts of the native header that depend on the screen's data. `right` is an element. */
export function ScreenHeader({ title, right }) {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({ ...(title && { title }), headerRight: right ? () => right : undefined });
  }, [navigation, title, right]);

  return null;
}
