import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useToast } from '../hooks/useToast';

/** A screen closes with its privilege, and so does the refusal that it was showing. A toast outlives both. */
export function AccessLossMonitor() {
  const navigation = useNavigation();
  const { showError } = useToast();
  const focusedNameRef = useRef(null);

  const handleStateChange = useEffectEvent(() => {
    const { routeNames, routes, index } = navigation.getRootState();
    const previousName = focusedNameRef.current;
    focusedNameRef.current = routes[index].name;
    if (previousName && !routeNames.includes(previousName)) showError({ code: 'missing_privilege' });
  });

  useEffect(() => navigation.addListener('state', () => handleStateChange()), [navigation]);

  return null;
}
