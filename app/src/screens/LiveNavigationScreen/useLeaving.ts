import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';

/** Back asks first while guidance is under way. `leave` does not. */
export function useLeaving(isUnderWay: boolean) {
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const isMeant = useRef(false);
  usePreventRemove(isUnderWay, ({data}) =>
    isMeant.current ? navigation.dispatch(data.action) : setAsking(true),
  );
  return {
    asking,
    stay: () => setAsking(false),
    leave() {
      isMeant.current = true;
      setAsking(false);
      navigation.goBack();
    },
  };
}
